import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/layout';

import { AppIcon } from './AppIcon';
import { IconTile } from './IconTile';
import { RowLabels, type RowLabelsProps } from './RowLabels';
import { Touchable, type TouchableProps } from './Touchable';
import { useIsNarrowLayout } from './use-is-narrow-layout';

export interface ListRowProps
  extends RowLabelsProps, Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  /** Omitted in a narrow layout. */
  icon?: IconName;
  /** Defaults to a chevron on a row that can be pressed; null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  icon,
  trailing,
  isDestructive,
  isContent,
  language,
  onPress,
  ...touchableProps
}: ListRowProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  const content = (
    <>
      {icon && !isNarrow && <IconTile icon={icon} isDestructive={isDestructive} />}
      <View style={styles.texts}>
        <RowLabels
          title={title}
          description={description}
          isDestructive={isDestructive}
          isContent={isContent}
          language={language}
        />
      </View>
      {trailing === undefined && onPress ? <AppIcon name="chevron-right" size={20} /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  );
}

/** One option of a single choice. */
export function RadioRow({
  isSelected,
  ...rowProps
}: ListRowProps & { isSelected: boolean }): ReactNode {
  const indicator = (
    <AppIcon
      name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
      size={24}
      color={isSelected ? 'primary' : 'outline'}
    />
  );
  return <ListRow role="radio" aria-checked={isSelected} trailing={indicator} {...rowProps} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
