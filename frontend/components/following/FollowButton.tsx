import type { BoxerRow } from '@boxing/core/schemas/public';
import { fullName } from '@boxing/core/wording/boxing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFollowToggle } from '../../hooks/follows';
import { useOffline } from '../../store/connection';
import { Button, IconButton } from '../kit';

export function FollowButton({ boxer, compact }: { boxer: BoxerRow; compact?: boolean }): ReactNode {
  const { t } = useTranslation();
  const offline = useOffline();
  const { followed, toggle } = useFollowToggle(boxer);
  const name = fullName(boxer);
  const label = t(followed ? 'following.unfollowNamed' : 'following.followNamed', { name });
  const icon = followed ? 'favorite' : 'favorite-border';
  return compact ? (
    <IconButton haptic icon={icon} label={label} active={followed} disabled={offline} onPress={toggle} />
  ) : (
    <Button
      haptic
      writes
      icon={icon}
      variant={followed ? 'tinted' : 'primary'}
      title={t(followed ? 'following.followed' : 'following.follow')}
      onPress={toggle}
    />
  );
}
