import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { Card } from './Card';

interface SectionProps {
  title?: string;
  /** Makes the rows a radio group with this accessibility label. */
  radioGroupLabel?: string;
  children: ReactNode;
}

/** A label over a card, with a divider between its children. */
export function Section({ title, radioGroupLabel, children }: SectionProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="secondary"
          weight="semibold"
          color="onSurfaceVariant"
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <Card role={radioGroupLabel ? 'radiogroup' : undefined} aria-label={radioGroupLabel}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  title: { paddingHorizontal: SPACING.sm },
});
