import { useEffect, useState } from 'react';

import { useDevice } from '../../state/appServices';

const TICK_INTERVAL_MS = 1000;

/** The current time, updated every second. Use it in a small component. */
export function useNow(): Date {
  const { clock } = useDevice();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const interval = setInterval(() => setNow(clock.getNow()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clock]);

  return now;
}
