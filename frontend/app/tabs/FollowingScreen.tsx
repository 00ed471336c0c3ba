import { mostUrgentFirst } from '@boxing/core/following/urgency';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionBanner } from '../../components/alerts/PermissionBanner';
import { FollowingList } from '../../components/following/FollowingList';
import { updatedText } from '../../components/following/updatedText';
import { Loaded } from '../../components/frame/Loaded';
import { InboxBell } from '../../components/inbox/InboxBell';
import { Button, EmptyNote, Skeleton, TabScreen } from '../../components/kit';
import { useFollows } from '../../hooks/follows';
import { useFreshness } from '../../hooks/useFreshness';
import { useSignedIn } from '../../store/account';
import { openTab, useStack } from '../routes';

export function FollowingScreen(): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const signedIn = useSignedIn();
  const { query, boxers: followed } = useFollows();
  const freshness = useFreshness(query);
  const boxers = mostUrgentFirst(followed, freshness.now);
  const first = query.data && boxers[0];
  const empty = (
    <EmptyNote
      icon="favorite-border"
      title={t('following.empty')}
      text={t('following.emptyHint')}
      action={{ title: t('following.find'), onPress: () => openTab('Search') }}
    />
  );
  return (
    <TabScreen
      title={t('common.tabs.Following')}
      subtitle={first ? updatedText(t, first.standing, freshness) : t('following.subtitle')}
      right={<InboxBell />}
      scroll={!first}
    >
      {signedIn ? (
        <Loaded query={query} skeleton={<Skeleton avatar count={2} lines={6} />}>
          {() =>
            first ? (
              <FollowingList boxers={boxers} freshness={freshness} onRefresh={query.refetch} />
            ) : (
              <>
                <PermissionBanner />
                {empty}
              </>
            )
          }
        </Loaded>
      ) : (
        <>
          {empty}
          <Button variant="plain" title={t('following.haveFollows')} onPress={() => stack.push('SignIn')} />
        </>
      )}
    </TabScreen>
  );
}
