import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type Text, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useIsNarrowLayout } from './use-is-narrow-layout';

export interface SheetHeaderProps {
  title: string;
  titleRef: Ref<Text>;
  /** The title is content, not a UI string. */
  isContentTitle?: boolean;
  /** The title's language, where known. It implies `isContentTitle`. */
  titleLanguage?: string;
  subtitle?: string;
  headerActions?: ReactNode;
  onClose: () => void;
}

export function SheetHeader({
  title,
  titleRef,
  isContentTitle,
  titleLanguage,
  subtitle,
  headerActions,
  onClose,
}: SheetHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const areButtonsAboveTitle = isNarrow && Boolean(headerActions);
  return (
    <View style={areButtonsAboveTitle ? styles.column : styles.row}>
      <View style={[styles.titles, !areButtonsAboveTitle && styles.fill]}>
        <AppText
          ref={titleRef}
          role="heading"
          variant={isNarrow ? 'subheading' : 'title'}
          isContent={isContentTitle}
          language={titleLanguage}
          isAlignedWithUi
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="onSurfaceVariant" isAlignedWithUi>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.buttons}>
        {headerActions}
        <IconButton
          icon="close"
          label={t('common.close')}
          color="onSurfaceVariant"
          onPress={onClose}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flexDirection: 'column-reverse' },
  titles: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  fill: { flex: 1 },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', marginEnd: -SPACING.sm },
});
