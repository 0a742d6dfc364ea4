import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactNode, type Ref, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { useAppearance } from '@/hooks/use-appearance';

import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { InsideSheetContext } from './Sheet';
import { SINGLE_LINE_INPUT_STYLE, useInputProps } from './use-input-props';

// The library types its ref as Gesture Handler's wrapper, which forwards to a plain TextInput.
const SheetTextInput = BottomSheetTextInput as unknown as typeof TextInput;

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength' | 'onFocus'> {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  errorMessage?: string;
  /** Shows a counter. Longer text is kept, so that pasting loses nothing; the form's schema rejects it. */
  characterLimit?: number;
}

export function TextField({
  label,
  value,
  errorMessage,
  characterLimit,
  multiline,
  onBlur,
  ...otherProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const inputProps = useInputProps(value);
  const [isFocused, setIsFocused] = useState(false);
  const Input = use(InsideSheetContext) ? SheetTextInput : TextInput;
  const validBorderColor = isFocused ? colors.primary : colors.outline;

  return (
    <View style={styles.field}>
      <AppText variant="secondary" weight="semibold" color="onSurfaceVariant" style={styles.label}>
        {label}
      </AppText>
      <Input
        {...inputProps}
        {...otherProps}
        aria-label={label}
        multiline={multiline}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          inputProps.style,
          styles.input,
          multiline ? styles.multiline : SINGLE_LINE_INPUT_STYLE,
          {
            backgroundColor: colors.surface,
            borderColor: errorMessage ? colors.error : validBorderColor,
          },
        ]}
      />
      <View style={styles.footer}>
        <View style={styles.error}>
          {errorMessage ? <ErrorText message={errorMessage} /> : null}
        </View>
        {characterLimit !== undefined && (
          <AppText
            variant="caption"
            color={value.length > characterLimit ? 'error' : 'onSurfaceVariant'}
          >
            {t('common.characterCount', { length: value.length, limit: characterLimit })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  label: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xs },
  input: {
    minHeight: 48,
    borderWidth: 1,
    borderRadius: RADII.block,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  multiline: { minHeight: 120, maxHeight: 220, textAlignVertical: 'top' },
  footer: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.sm },
  error: { flex: 1 },
});
