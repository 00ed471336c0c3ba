import type { Standing } from '@boxing/core/schemas/public';
import { HOUR } from '@boxing/core/time';
import { standingName } from '@boxing/core/wording/boxing';
import { dotted } from '@boxing/core/wording/phrases';
import { countdownText, hallNow, momentText, timeToStart } from '@boxing/core/wording/standing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Freshness } from '../../hooks/useFreshness';
import { Pill } from '../kit';
import { useLook } from '../theme';
import { isFleeting, STANDING_LOOKS } from './standingLooks';

interface StatusPillsProps {
  standing: Standing;
  freshness: Freshness;
}

/** The state and the countdown. From an old copy, "in the ring" turns grey and says as of when. */
export function StatusPills({ standing, freshness: { now, readAt, stale } }: StatusPillsProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const { state, nextBout } = standing;
  const name = standingName(t, standing);
  if (stale && isFleeting(state)) {
    const time = momentText(t, readAt, hallNow(standing, now));
    return <Pill icon="history" text={dotted(name, t('following.asOf', { time }))} />;
  }
  const left = nextBout && timeToStart(nextBout, now);
  const countdown = nextBout && (left !== null || !stale) && countdownText(t, nextBout, now);
  return (
    <View style={tw`flex-row flex-wrap gap-1.5`}>
      <Pill {...STANDING_LOOKS[state]} text={name} />
      {countdown && <Pill icon="timer" tone={(left ?? 0) <= HOUR ? 'amber' : 'neutral'} text={countdown} />}
    </View>
  );
}
