import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** Return the current time in epoch milliseconds, updated every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = 30_000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  useEffect(() => focusManager.subscribe(() => setNow(Date.now())), []);
  return now;
}
