import { hasFreshResult, mostUrgentFirst } from '@boxing/core/following/urgency';
import { fullName } from '@boxing/core/wording/boxing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openTab } from '../../app/routes';
import { useFollows } from '../../hooks/follows';
import { useFreshness } from '../../hooks/useFreshness';
import { useMe } from '../../hooks/useMe';
import { Card, Icon, Text } from '../kit';
import { useLook } from '../theme';
import { Countdown } from './Countdown';
import { StandingLine } from './StandingLine';

/** The followed boxer who matters most now. A boxer's own bout has a card of its own. */
export function NextBoutCallout(): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const { query, boxers } = useFollows();
  const ownId = useMe()?.boxerId;
  const freshness = useFreshness(query);
  const others = boxers.filter(({ id }) => id !== ownId);
  const [boxer] = mostUrgentFirst(others, freshness.now);
  if (!boxer || boxer.standing.state === 'not_entered') return null;
  const title = boxer.standing.nextBout
    ? 'following.nextBout'
    : hasFreshResult(boxer, freshness.now)
      ? 'following.latestResult'
      : 'following.followed';
  return (
    <Card variant="tinted" onPress={() => openTab('Following')} style={tw`flex-row items-center gap-2 pr-3`}>
      <View style={tw`flex-1 gap-1.5`}>
        <Text variant="caption" color="green">
          {t(title)}
        </Text>
        <Text variant="h3">{fullName(boxer)}</Text>
        <StandingLine boxer={boxer} stale={freshness.stale} />
        {boxer.standing.nextBout && <Countdown bout={boxer.standing.nextBout} freshness={freshness} />}
      </View>
      <Icon name="chevron-right" size={22} color="green" />
    </Card>
  );
}
