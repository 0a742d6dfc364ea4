import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';

const LEGAL_DOCUMENTS = ['terms', 'privacy'] as const;

/** The renewal terms and legal links that both stores require on a paywall. */
export function Disclosure(): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        {t('subscription.disclosure')}
      </AppText>
      <View style={styles.links}>
        {LEGAL_DOCUMENTS.map((document) => (
          <Touchable
            key={document}
            role="link"
            onPress={() => router.push(`/legal/${document}`)}
            style={styles.link}
          >
            <AppText variant="caption" weight="medium" color="primary">
              {t(`legal.${document}.title`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets overlap the surrounding space, so that the links read as the last line.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -SPACING.sm,
  },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.block,
  },
});
