import type { AlertKind } from '@boxing/core/vocabulary';
import type { IconName } from '../kit';

export const ALERT_ICONS: Record<AlertKind, IconName> = {
  ring: 'sports-mma',
  schedule: 'schedule',
  bracket: 'account-tree',
  result: 'emoji-events',
};
