import type { ReactNode } from 'react';

export function InboxBell(): ReactNode {
  return null;
}
