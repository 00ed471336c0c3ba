import type { ReactNode } from 'react';

export function RoleCard(): ReactNode {
  return null;
}
