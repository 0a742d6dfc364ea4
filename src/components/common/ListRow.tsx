import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/layout';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  description?: string;
  icon?: IconName;
  /** Defaults to a chevron on a row that can be pressed; null shows nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** The title is content, not a UI string. */
  isContent?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  icon,
  trailing,
  isDestructive,
  isContent,
  onPress,
  ...touchableProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <IconTile icon={icon} isDestructive={isDestructive} />}
      <View style={styles.texts}>
        <AppText
          weight="medium"
          color={isDestructive ? 'error' : 'onSurface'}
          isContent={isContent}
          style={styles.text}
        >
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="secondary" color="onSurfaceVariant" style={styles.text}>
            {description}
          </AppText>
        )}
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
  texts: { flex: 1, alignItems: 'flex-start' },
  text: { maxWidth: '100%' },
});
