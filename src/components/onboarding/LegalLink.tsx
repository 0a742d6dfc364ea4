import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import type { LegalDocument } from '@contracts/legal';

interface LegalLinkProps {
  document: LegalDocument;
  /** Shows only "Read", beside a text that names the document. */
  isShort?: boolean;
}

export function LegalLink({ document, isShort }: LegalLinkProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`legal.${document}.title`);
  return (
    <Touchable
      role="link"
      aria-label={t('consent.readDocument', { title })}
      onPress={() => router.navigate(`/legal/${document}`)}
      style={styles.link}
    >
      <AppText variant="secondary" weight="semibold" color="primary" isCentered>
        {isShort ? t('consent.read') : title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.block,
  },
});
