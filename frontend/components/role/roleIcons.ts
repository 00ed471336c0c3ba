import type { Role } from '@boxing/core/vocabulary';
import type { IconName } from '../kit';

export const ROLE_ICONS: Record<Role, IconName> = {
  spectator: 'favorite',
  boxer: 'sports-mma',
  coach: 'sports',
};
