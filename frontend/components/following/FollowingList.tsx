import { clashesOf, withFullCards } from '@boxing/core/following/urgency';
import type { BoxerRow } from '@boxing/core/schemas/public';
import { fullName } from '@boxing/core/wording/boxing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Freshness } from '../../hooks/useFreshness';
import { useSingleTap } from '../../hooks/useSingleTap';
import { unfollowWithUndo } from '../../services/follows';
import { usePermissionRefused } from '../../services/push/permission';
import { useOffline } from '../../store/connection';
import { PermissionBanner } from '../alerts/PermissionBanner';
import { Banner, IconButton } from '../kit';
import { useScrollProps, type Refresh } from '../kit/Scroll';
import { useLook } from '../theme';
import { FollowedLine } from './FollowedLine';
import { FollowingCard } from './FollowingCard';
import { SwipeToRemove } from './SwipeToRemove';

interface ItemProps {
  boxer: BoxerRow;
  /** A card, rather than a line. */
  full: boolean;
  /** The other followed boxers who are due at the same time. */
  clashes: BoxerRow[] | undefined;
  freshness: Freshness;
  singleTap: (act: () => void) => void;
}

function FollowedBoxer({ boxer, full, clashes, freshness, singleTap }: ItemProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const offline = useOffline();
  const remove = (): void => unfollowWithUndo(boxer);
  const heart = (
    <IconButton
      haptic
      active
      bare={!full}
      icon="favorite"
      label={t('following.unfollowNamed', { name: fullName(boxer) })}
      disabled={offline}
      onPress={() => singleTap(remove)}
    />
  );
  const others = clashes?.map(
    (other) => `${fullName(other)}, ${t('boxing.ring', { ring: other.standing.nextBout?.ring })}`,
  );
  return (
    <View style={tw.style(full && 'pb-1.5')}>
      <SwipeToRemove enabled={!offline} onRemove={remove}>
        {full ? (
          <FollowingCard boxer={boxer} freshness={freshness} action={heart}>
            {others && <Banner icon="compare-arrows" title={t('following.clash')} text={others.join('; ')} />}
          </FollowingCard>
        ) : (
          <FollowedLine boxer={boxer} freshness={freshness} clashes={Boolean(clashes)} action={heart} />
        )}
      </SwipeToRemove>
    </View>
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
  const singleTap = useSingleTap();
  const clashes = clashesOf(boxers, freshness.now);
  const cards = withFullCards(boxers, freshness.now);
  return (
    <GestureHandlerRootView style={tw`-mx-5 flex-1`}>
      <FlatList
        {...useScrollProps(onRefresh)}
        data={boxers}
        keyExtractor={({ id }) => id}
        windowSize={9}
        contentContainerStyle={tw`gap-2 px-5 pb-6`}
        ListHeaderComponent={usePermissionRefused() ? <PermissionBanner /> : null}
        renderItem={({ item }) => (
          <FollowedBoxer
            boxer={item}
            full={cards.includes(item)}
            clashes={clashes.get(item.id)}
            {...{ freshness, singleTap }}
          />
        )}
      />
    </GestureHandlerRootView>
  );
}
