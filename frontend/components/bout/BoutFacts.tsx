import type { BoutDetail } from '@boxing/core/schemas/public';
import { clockOf } from '@boxing/core/time';
import { isOver, ownTime } from '@boxing/core/tournament/bouts';
import { fullName, stageName } from '@boxing/core/wording/boxing';
import { fullDate } from '@boxing/core/wording/dates';
import { capitalized } from '@boxing/core/wording/phrases';
import { estimatedClock } from '@boxing/core/wording/start';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailRow } from '../kit';

export function BoutFacts({ bout, now }: { bout: BoutDetail; now: number }): ReactNode {
  const { t } = useTranslation();
  const { day, ring, number, resultType } = bout;
  const winner = [bout.red, bout.blue].find(({ id }) => id === bout.winnerId);
  const [plannedAt, estimated] = [ownTime(bout), estimatedClock(bout, now)];
  // What a bout still lacks may yet be set; what a past one lacked is of no interest.
  const row = (label: string, value: string | null | false): ReactNode =>
    (value || !isOver(bout)) && <DetailRow label={label} value={value || t('following.bout.notSet')} />;
  return (
    <View>
      {winner && <DetailRow label={t('following.bout.winnerLabel')} value={fullName(winner)} />}
      {resultType && (
        <DetailRow
          label={t('following.bout.result')}
          value={capitalized(t(`boxing.resultType.${resultType}`))}
        />
      )}
      {row(t('following.bout.day'), day && fullDate(t, day))}
      {(plannedAt || !estimated) && row(t('following.bout.plannedTime'), plannedAt && clockOf(plannedAt))}
      {estimated && (
        <DetailRow
          label={t('following.bout.estimate')}
          value={`≈ ${estimated}`}
          note={t('following.bout.estimateHint')}
        />
      )}
      {row(t('following.bout.ring'), ring !== null && String(ring))}
      {row(t('following.bout.number'), number !== null && `№${number}`)}
      {row(t('following.bout.stage'), capitalized(stageName(t, bout.stage)))}
    </View>
  );
}
