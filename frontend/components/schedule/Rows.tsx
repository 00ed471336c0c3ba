import { withOutlook } from '@boxing/core/ring/outlook';
import type { Bout, RingQueue } from '@boxing/core/schemas/public';
import { clockOf, MINUTE } from '@boxing/core/time';
import { ownTime } from '@boxing/core/tournament/bouts';
import { stageName, weightClassName } from '@boxing/core/wording/boxing';
import { capitalized, dotted } from '@boxing/core/wording/phrases';
import { ownTimeText } from '@boxing/core/wording/standing';
import { estimatedClock, shownStart } from '@boxing/core/wording/start';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStack } from '../../app/routes';
import { useServerNow } from '../../hooks/useServerNow';
import { phoneOffsetAt } from '../../services/phoneClock';
import { Banner, Button, Text } from '../kit';
import { useLook } from '../theme';
import { PairCard } from '../tournament/PairCard';
import type { Note } from './items';

export function ScheduleRow({ bout, queue }: { bout: Bout; queue: RingQueue | undefined }): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow(MINUTE);
  const awaited = withOutlook(bout, queue);
  const { number, ring, category, stage } = bout;
  const [start, estimated, planned] = [shownStart(awaited, now), estimatedClock(awaited, now), ownTime(bout)];
  const title = dotted(
    estimated ? `≈\u00A0${estimated}` : start && clockOf(start),
    number === null ? t('tournament.unnumbered') : t('boxing.boutNumber', { number }),
  );
  const details = dotted(
    estimated && planned && t('following.plannedAt', { time: clockOf(planned) }),
    start && ownTimeText(t, start, phoneOffsetAt(start), now),
    ring === null ? t('following.noRing') : t('boxing.ring', { ring }),
    weightClassName(t, category.weightClass),
    stageName(t, stage),
  );
  return <PairCard bout={awaited} title={capitalized(title)} details={details} />;
}

/** What stands between a ring's bouts. */
export function RingNote({ note, at }: Pick<Note, 'note' | 'at'>): ReactNode {
  const { t } = useTranslation();
  if (note === 'hidden')
    return <Banner icon="hourglass-empty" tone="neutral" text={t('tournament.hiddenPair')} />;
  const title = capitalized(t(`following.${note}`, { time: clockOf(at) }));
  return note === 'opensAt' ? (
    <Banner icon="schedule" tone="green" title={title} />
  ) : (
    <Banner icon="pause-circle-outline" title={title} />
  );
}

interface RingHeadingProps {
  tournamentId: string;
  ring: number;
  boutCount: number;
  /** How many of them are long over and left out. */
  foldedCount: number;
  onUnfold: () => void;
}

export function RingHeading({
  tournamentId,
  ring,
  boutCount,
  foldedCount,
  onUnfold,
}: RingHeadingProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const stack = useStack();
  return (
    <View style={tw`flex-row flex-wrap items-center gap-x-3 gap-y-2.5 pt-1`}>
      <View style={tw`flex-1 pl-1`}>
        <Text role="heading" aria-level={2} variant="h3">
          {capitalized(t('boxing.ring', { ring }))}
        </Text>
        <Text variant="tiny" color="quiet">
          {t('boxing.bouts', { count: boutCount })}
        </Text>
      </View>
      <Button
        small
        variant="tinted"
        icon="tv"
        title={t('board.title')}
        label={t('board.ofRing', { ring })}
        onPress={() => stack.push('Board', { tournamentId, ring })}
      />
      {foldedCount > 0 && (
        <Button
          small
          variant="secondary"
          icon="history"
          title={t('tournament.showEarlier', { number: foldedCount })}
          style={tw`w-full`}
          onPress={onUnfold}
        />
      )}
    </View>
  );
}
