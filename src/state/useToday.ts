import { useEffect, useState } from 'react';
import { getLocalDate } from '../domain/localDate';
import { useDevice } from './appServices';

const CHECK_INTERVAL_MS = 30_000;

/** Returns the device's local date, and re-renders when it changes. */
export function useToday(): string {
  const { clock, lifecycle } = useDevice();
  const [today, setToday] = useState(() => getLocalDate(clock.getNow()));

  useEffect(() => {
    const updateToday = (): void => setToday(getLocalDate(clock.getNow()));
    const timer = setInterval(updateToday, CHECK_INTERVAL_MS);
    const unsubscribe = lifecycle.subscribe(updateToday);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, lifecycle]);

  return today;
}
