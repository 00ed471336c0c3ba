import type { ReactNode } from 'react';
import { useAwaitedFollow } from '../../hooks/useAwaitedFollow';

export function AlertBridge(): ReactNode {
  useAwaitedFollow();
  return null;
}
