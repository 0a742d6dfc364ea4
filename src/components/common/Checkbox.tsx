import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  hasError?: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, hasError, onChange }: CheckboxProps): ReactNode {
  const uncheckedColor = hasError ? 'error' : 'outline';
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <AppIcon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={isChecked ? 'primary' : uncheckedColor}
      />
      <AppText variant="secondary" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADII.block,
  },
  label: { flex: 1 },
});
