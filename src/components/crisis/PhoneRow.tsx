import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { RowLabels } from '@/components/common/RowLabels';
import { Touchable } from '@/components/common/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { useOpenHelpLink } from '@/hooks/crisis/use-open-help-link';
import { useAppearance } from '@/hooks/use-appearance';

const MIN_NAME_WIDTH = 110;

interface PhoneRowProps {
  name: string;
  description?: string;
  phoneNumber: string;
}

/** Opens the dialer. Unlike the trailing element of a `ListRow`, a long number wraps below the name. */
export function PhoneRow({ name, description, phoneNumber }: PhoneRowProps): ReactNode {
  const { colors, textScale, uiLanguage } = useAppearance();
  const openHelpLink = useOpenHelpLink();
  return (
    <Touchable
      onPress={() => openHelpLink('tel:', phoneNumber.replace(/ /g, ''))}
      style={styles.row}
    >
      <View style={[styles.texts, { flexBasis: MIN_NAME_WIDTH * textScale }]}>
        <RowLabels title={name} description={description} language={uiLanguage} />
      </View>
      <View style={[styles.number, { backgroundColor: colors.primary }]}>
        <AppIcon name="phone" size={18} color="onPrimary" />
        {/* The digit groups keep their order in a right-to-left layout. */}
        <AppText weight="semibold" color="onPrimary" language="en" style={styles.digits}>
          {phoneNumber}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flexGrow: 1 },
  number: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.composer,
  },
  digits: { flexShrink: 1 },
});
