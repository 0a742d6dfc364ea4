import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ListRow, type ListRowProps } from '@/components/common/ListRow';
import { SPACING } from '@/constants/layout';
import { useAppearance } from '@/hooks/use-appearance';

interface NoticeCardProps extends ListRowProps {
  actions: ButtonProps[];
}

/** A card that explains the account's state and offers the next steps. */
export function NoticeCard({ actions, ...rowProps }: NoticeCardProps): ReactNode {
  const { colors } = useAppearance();
  return (
    <Card style={[styles.card, { borderColor: colors.primary }]}>
      <ListRow {...rowProps} />
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button key={action.label} isCompact style={styles.action} {...action} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  action: { flexGrow: 1, maxWidth: '100%' },
});
