import { useEffect, useState } from 'react';

/** Most replies come sooner, and a sign of waiting would only flash. */
const NOTICED_MS = 250;

/** Whether `waiting` has been true for long enough to be worth showing. */
export function useLasting(waiting: boolean): boolean {
  const [lasting, setLasting] = useState(false);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(setLasting, NOTICED_MS, true);
    return () => {
      clearTimeout(timer);
      setLasting(false);
    };
  }, [waiting]);
  return waiting && lasting;
}
