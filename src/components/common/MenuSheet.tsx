import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { Section } from './Section';
import { Sheet, type SheetProps } from './Sheet';

interface MenuSheetProps extends Omit<SheetProps, 'children'> {
  items: ListRowProps[];
}

/** A sheet of actions. Choosing one closes it. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <Section>
        {items.map((item, index) => (
          <ListRow
            key={index}
            trailing={null}
            {...item}
            onPress={() => {
              sheetProps.onClose();
              item.onPress?.();
            }}
          />
        ))}
      </Section>
    </Sheet>
  );
}
