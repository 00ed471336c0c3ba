import type { ReactNode } from 'react';

export function AlertBridge(): ReactNode {
  return null;
}
