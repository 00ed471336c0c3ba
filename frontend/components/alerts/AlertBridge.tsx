import type { ReactNode } from 'react';
import { useAlertDelivery, usePermissionAfterFirstFollow, useReminders } from '../../hooks/alerts';
import { useLiveFollows } from '../../hooks/follows';
import { useAwaitedFollow } from '../../hooks/useAwaitedFollow';

/** What following needs whichever screen is open. */
export function AlertBridge(): ReactNode {
  useAlertDelivery();
  useAwaitedFollow();
  useLiveFollows();
  usePermissionAfterFirstFollow();
  useReminders();
  return null;
}
