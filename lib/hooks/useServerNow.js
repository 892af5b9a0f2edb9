import { useEffect, useState } from 'react';
import { getServerNow } from '../api/client';

/** The server's time in milliseconds, refreshed every `intervalMs`. */
export function useServerNow(intervalMs = 1000) {
  const [now, setNow] = useState(getServerNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(getServerNow()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
