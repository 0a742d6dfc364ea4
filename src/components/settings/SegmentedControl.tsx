import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useAppearance } from '@/hooks/use-appearance';

interface SegmentedControlProps<Value> {
  /** The accessibility label. */
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  formatValue: (value: Value) => string;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  values,
  selectedValue,
  formatValue,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useAppearance();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.control, { backgroundColor: colors.surfaceVariant }]}
    >
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.surface }]}
          >
            <AppText
              variant="secondary"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'primary' : 'onSurface'}
              isCentered
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {formatValue(value)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', padding: 3, borderRadius: RADII.block },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.tile,
  },
});
