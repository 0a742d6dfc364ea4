import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { IconButton } from '@/components/common/IconButton';
import { SINGLE_LINE_INPUT_STYLE, useInputProps } from '@/components/common/use-input-props';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useAppearance } from '@/hooks/use-appearance';

const MAX_QUERY_LENGTH = 200;

export interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({ query, onChangeQuery }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const inputProps = useInputProps(query);
  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceVariant }]}>
      <AppIcon name="magnify" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={t('history.search')}
        placeholder={t('history.search')}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        onChangeText={onChangeQuery}
        style={[inputProps.style, SINGLE_LINE_INPUT_STYLE, styles.input]}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label={t('history.clearSearch')}
          size={18}
          color="onSurfaceVariant"
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.sm,
    marginBottom: SPACING.sm,
    paddingStart: SPACING.md,
    borderRadius: RADII.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: 0,
  },
});
