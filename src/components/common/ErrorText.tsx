import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from './AppText';

/** An inline error that screen readers announce when it appears. */
export function ErrorText({ message }: { message: string }): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <AppText role="alert" variant="secondary" color="error">
      {message}
    </AppText>
  );
}
