import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/use-announcement';

import { AppText } from './AppText';

/** An inline error that screen readers announce when it appears. */
export function ErrorText({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="secondary" color="error">
      {message}
    </AppText>
  );
}
