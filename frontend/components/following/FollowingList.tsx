import { clashesOf } from '@boxing/core/following/urgency';
import type { BoxerRow } from '@boxing/core/schemas/public';
import { fullName } from '@boxing/core/wording/boxing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Freshness } from '../../hooks/useFreshness';
import { setFollowed } from '../../services/follows';
import { usePermissionRefused } from '../../services/push/permission';
import { useOffline } from '../../store/connection';
import { showToast } from '../../store/toast';
import { PermissionBanner } from '../alerts/PermissionBanner';
import { Banner, IconButton } from '../kit';
import { useScrollProps, type Refresh } from '../kit/Scroll';
import { useLook } from '../theme';
import { FollowingCard } from './FollowingCard';
import { SwipeToRemove } from './SwipeToRemove';

interface ItemProps {
  boxer: BoxerRow;
  /** The other followed boxers who are due at the same time. */
  clashes: BoxerRow[] | undefined;
  freshness: Freshness;
}

function FollowedBoxer({ boxer, clashes, freshness }: ItemProps): ReactNode {
  const { t } = useTranslation();
  const offline = useOffline();
  const name = fullName(boxer);

  function remove(): void {
    setFollowed(boxer, false);
    showToast({
      icon: 'person-remove',
      text: t('following.removed', { name }),
      action: { title: t('common.undo'), onPress: () => setFollowed(boxer, true) },
    });
  }

  const label = t('following.unfollowNamed', { name });
  const others = clashes?.map(
    (other) => `${fullName(other)}, ${t('boxing.ring', { ring: other.standing.nextBout?.ring })}`,
  );
  return (
    <SwipeToRemove enabled={!offline} onRemove={remove}>
      <FollowingCard
        boxer={boxer}
        freshness={freshness}
        action={
          <IconButton haptic active icon="favorite" label={label} disabled={offline} onPress={remove} />
        }
      >
        {others && <Banner icon="compare-arrows" title={t('following.clash')} text={others.join('; ')} />}
      </FollowingCard>
    </SwipeToRemove>
  );
}

interface FollowingListProps {
  boxers: BoxerRow[];
  freshness: Freshness;
  onRefresh: Refresh;
}

/** Not the kit's recycling list: cards change places, and a screen reader must meet them in their new order. */
export function FollowingList({ boxers, freshness, onRefresh }: FollowingListProps): ReactNode {
  const { tw } = useLook();
  const clashes = clashesOf(boxers, freshness.now);
  return (
    <GestureHandlerRootView style={tw`-mx-5 flex-1`}>
      <FlatList
        {...useScrollProps(onRefresh)}
        data={boxers}
        keyExtractor={({ id }) => id}
        initialNumToRender={4}
        windowSize={9}
        contentContainerStyle={tw`gap-3.5 px-5 pb-6`}
        ListHeaderComponent={usePermissionRefused() ? <PermissionBanner /> : null}
        renderItem={({ item }) => (
          <FollowedBoxer boxer={item} clashes={clashes.get(item.id)} freshness={freshness} />
        )}
      />
    </GestureHandlerRootView>
  );
}
