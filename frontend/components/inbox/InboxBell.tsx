import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStack } from '../../app/routes';
import { useInbox } from '../../hooks/useInbox';
import { useSignedIn } from '../../store/account';
import { IconButton } from '../kit';

export function InboxBell(): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const unread = useInbox().data?.unread ?? 0;
  if (!useSignedIn()) return null;
  return (
    <IconButton
      icon={unread ? 'notifications' : 'notifications-none'}
      label={unread ? t('push.bellUnread', { number: unread }) : t('push.title')}
      badge={unread}
      onPress={() => stack.push('Inbox')}
    />
  );
}
