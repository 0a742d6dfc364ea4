import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { ColorToken } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_SIZE, PILL_BUTTON, SPACING } from '@/constants/layout';
import { useAppearance } from '@/hooks/use-appearance';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useIsNarrowLayout } from './use-is-narrow-layout';

type ButtonVariant = 'primary' | 'tonal' | 'outlined' | 'text' | 'danger';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { content: ColorToken; background?: ColorToken; border?: ColorToken }
> = {
  primary: { content: 'onPrimary', background: 'primary' },
  tonal: { content: 'onPrimaryContainer', background: 'primaryContainer' },
  outlined: { content: 'onSurface', background: 'surface', border: 'outlineVariant' },
  text: { content: 'primary' },
  danger: { content: 'onError', background: 'error' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Omitted in a narrow layout. */
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useAppearance();
  const isNarrow = useIsNarrowLayout();
  const { content, background, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden size={18} color={colors[content]} />}
      {!isLoading && !isNarrow && icon && <AppIcon name={icon} size={19} color={content} />}
      <AppText
        variant={isCompact ? 'secondary' : 'body'}
        weight="semibold"
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...PILL_BUTTON,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.xs,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1 },
});
