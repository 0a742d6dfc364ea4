import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@contracts/durations';

/** Returns the time, updated once a minute. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
