import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { CrisisHelpCard } from '@/components/crisis/CrisisHelpCard';
import { AiConsentCard } from '@/components/onboarding/AiConsentCard';
import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useHasAllConsents } from '@/hooks/use-session';

import { Composer } from './Composer';

/** Everything below the messages: the help card, the consent card, the composer and the disclaimer. */
export function ComposerArea({ hasMessages }: { hasMessages: boolean }): ReactNode {
  const { t } = useTranslation();
  const mayAsk = useHasAllConsents();
  return (
    <View style={styles.area}>
      <CrisisHelpCard />
      {!mayAsk && <AiConsentCard />}
      <Composer hasMessages={hasMessages} mayAsk={mayAsk} />
      <AppText
        variant="caption"
        color="onSurfaceVariant"
        isCentered
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {t('common.disclaimer')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
