import { MINUTE } from '@boxing/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/frame/Loaded';
import { NoticeRow } from '../../components/inbox/NoticeRow';
import { EmptyNote, IconButton, PageScreen, Skeleton } from '../../components/kit';
import { List } from '../../components/kit/List';
import { useInbox } from '../../hooks/useInbox';
import { useServerNow } from '../../hooks/useServerNow';
import { useWrite } from '../../hooks/useWrite';
import { markRead } from '../../services/push/openAlert';
import { useSignedIn } from '../../store/account';
import { openTab, useStack } from '../routes';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const signedIn = useSignedIn();
  const now = useServerNow(MINUTE);
  const query = useInbox();
  const readAll = useWrite(() => markRead());
  const empty = (
    <EmptyNote
      icon="notifications-none"
      title={t('push.empty')}
      text={t('push.emptyHint')}
      action={
        signedIn
          ? { title: t('following.find'), onPress: () => openTab('Search') }
          : { title: t('account.signIn'), onPress: () => stack.push('SignIn') }
      }
    />
  );
  return (
    <PageScreen
      title={t('push.title')}
      scroll={!query.data?.notifications.length}
      right={
        Boolean(query.data?.unread) && (
          <IconButton icon="done-all" label={t('push.readAll')} onPress={() => void readAll.run()} />
        )
      }
    >
      {signedIn ? (
        <Loaded query={query} skeleton={<Skeleton avatar />}>
          {({ notifications }) =>
            notifications.length === 0 ? (
              empty
            ) : (
              <List
                data={notifications}
                keyExtractor={({ id }) => id}
                gap={10}
                onRefresh={query.refetch}
                renderItem={({ item }) => <NoticeRow notice={item} now={now} />}
              />
            )
          }
        </Loaded>
      ) : (
        empty
      )}
    </PageScreen>
  );
}
