import { useEffect, useState } from 'react';

/** Calls `read` at a fixed interval, and returns its latest result. */
export function usePolledValue(read: () => number, everyMs: number): number {
  const [reading, setReading] = useState(read);
  useEffect(() => {
    const timer = setInterval(() => setReading(read()), everyMs);
    return () => clearInterval(timer);
  }, [read, everyMs]);
  return reading;
}
