import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import type { IconName } from '@/constants/icons';
import { RADII } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useAppearance } from '@/hooks/use-appearance';

interface CarModeButtonProps {
  icon: IconName;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

/** A button whose icon is large enough to recognize at a glance. */
export function CarModeButton({ icon, label, isDisabled, onPress }: CarModeButtonProps): ReactNode {
  const { colors } = useAppearance();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.primaryContainer }]}
    >
      <AppIcon name={icon} size={36} color="onPrimaryContainer" />
      <AppText
        variant="secondary"
        weight="semibold"
        color="onPrimaryContainer"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.dialog,
  },
});
