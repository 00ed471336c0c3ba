import type { ReactNode } from 'react';

export function MyBoutCard(): ReactNode {
  return null;
}
