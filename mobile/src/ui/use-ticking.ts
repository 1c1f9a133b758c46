import { useEffect, useState } from 'react';

/** What a clock reads, read again every so often. */
export function useTicking(read: () => number, everyMs: number): number {
  const [reading, setReading] = useState(read);
  useEffect(() => {
    const timer = setInterval(() => setReading(read()), everyMs);
    return () => clearInterval(timer);
  }, [read, everyMs]);
  return reading;
}
