import type { ReactNode } from 'react';

export function NextBoutCallout(): ReactNode {
  return null;
}
