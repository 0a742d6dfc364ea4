import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { IconName } from '@/constants/icons';
import { RADII, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useAppearance } from '@/hooks/use-appearance';
import type { AttachmentKind } from '@contracts/attachments';

export const KIND_ICONS: Record<AttachmentKind, IconName> = {
  pdf: 'file-pdf-box',
  word: 'file-word-outline',
  text: 'file-document-outline',
  image: 'image-outline',
  sheet: 'table-large',
  audio: 'waveform',
  video: 'video-outline',
};

interface FileChipProps {
  /** An icon tile, a thumbnail or a progress indicator. */
  leading: ReactNode;
  name: string;
  description: string;
  hasError?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Buttons at the end edge. */
  children?: ReactNode;
}

export function FileChip({
  leading,
  name,
  description,
  hasError,
  style,
  children,
}: FileChipProps): ReactNode {
  const { colors } = useAppearance();
  const borderColor = hasError ? colors.error : colors.outlineVariant;
  const textProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
    style: styles.text,
  };
  return (
    <View
      testID="file-chip"
      style={[styles.chip, { backgroundColor: colors.surface, borderColor }, style]}
    >
      {leading}
      <View accessible style={styles.texts}>
        <AppText
          variant="secondary"
          weight="medium"
          isContent
          ellipsizeMode="middle"
          {...textProps}
        >
          {name}
        </AppText>
        <AppText variant="caption" color={hasError ? 'error' : 'onSurfaceVariant'} {...textProps}>
          {description}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  texts: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'flex-start',
    paddingStart: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  text: { maxWidth: '100%' },
});
