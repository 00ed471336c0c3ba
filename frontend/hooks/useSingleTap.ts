import { useRef } from 'react';

const DOUBLE_TAP_MS = 700;

/** For a list that shifts when it is tapped: the second tap of a double one would land on the row that moved in. */
export function useSingleTap(): (act: () => void) => void {
  const lastTapAt = useRef(-Infinity);
  return (act) => {
    if (performance.now() - lastTapAt.current < DOUBLE_TAP_MS) return;
    lastTapAt.current = performance.now();
    act();
  };
}
