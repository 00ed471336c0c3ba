import type { BoxerRow } from '@boxing/core/schemas/public';
import { fullName } from '@boxing/core/wording/boxing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFollowToggle } from '../../hooks/follows';
import { useOffline } from '../../store/connection';
import { Button, IconButton } from '../kit';

interface FollowButtonProps {
  boxer: BoxerRow;
  compact?: boolean;
  onFollow?: () => void;
}

export function FollowButton({ boxer, compact, onFollow }: FollowButtonProps): ReactNode {
  const { t } = useTranslation();
  const offline = useOffline();
  const { followed, toggle } = useFollowToggle(boxer);
  const name = fullName(boxer);
  const label = t(followed ? 'following.unfollowNamed' : 'following.followNamed', { name });
  const icon = followed ? 'favorite' : 'favorite-border';
  function press(): void {
    if (!followed) onFollow?.();
    toggle();
  }
  return compact ? (
    <IconButton haptic icon={icon} label={label} active={followed} disabled={offline} onPress={press} />
  ) : (
    <Button
      haptic
      writes
      icon={icon}
      variant={followed ? 'tinted' : 'primary'}
      title={t(followed ? 'following.followed' : 'following.follow')}
      onPress={press}
    />
  );
}
