import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { Sheet } from '@/components/common/Sheet';

import { useStorePrompt } from './store-prompt';

/** Stands in for a store's checkout and its subscription settings. */
export function DevelopmentCheckout(): ReactNode {
  const { isOpen, title, message, choices, closePrompt } = useStorePrompt();
  return (
    <BottomSheetModalProvider>
      <Sheet isOpen={isOpen} title={title} isContentTitle onClose={() => closePrompt()}>
        <AppText color="onSurfaceVariant" isContent>
          {message}
        </AppText>
        <Section>
          {choices.map(({ label, icon }, index) => (
            <ListRow
              key={label}
              title={label}
              icon={icon}
              isContent
              trailing={null}
              onPress={() => closePrompt(index)}
            />
          ))}
        </Section>
      </Sheet>
    </BottomSheetModalProvider>
  );
}
