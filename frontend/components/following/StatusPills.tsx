import type { Standing } from '@boxing/core/schemas/public';
import { standingName } from '@boxing/core/wording/boxing';
import { dotted } from '@boxing/core/wording/phrases';
import { hallNow, momentText } from '@boxing/core/wording/standing';
import type { AwaitedBout } from '@boxing/core/wording/start';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Freshness } from '../../hooks/useFreshness';
import { Pill } from '../kit';
import { useLook } from '../theme';
import { Countdown } from './Countdown';
import { isFleeting, STANDING_LOOKS } from './standingLooks';

interface StatusPillsProps {
  standing: Pick<Standing, 'state' | 'place' | 'tournament'> & { nextBout: AwaitedBout | null };
  freshness: Freshness;
}

/** The state and the countdown. From an old copy, "in the ring" turns grey and says as of when. */
export function StatusPills({ standing, freshness }: StatusPillsProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const { now, readAt, stale } = freshness;
  const { state, nextBout } = standing;
  const name = standingName(t, standing);
  if (stale && isFleeting(state)) {
    const time = momentText(t, readAt, hallNow(standing, now));
    return <Pill icon="history" text={dotted(name, t('following.asOf', { time }))} />;
  }
  return (
    <View style={tw`flex-row flex-wrap gap-1.5`}>
      <Pill {...STANDING_LOOKS[state]} text={name} />
      {nextBout && <Countdown bout={nextBout} freshness={freshness} />}
    </View>
  );
}
