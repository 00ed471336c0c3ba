import type { Bout } from '@boxing/core/schemas/public';
import { clockOf } from '@boxing/core/time';
import { stageName, weightClassName } from '@boxing/core/wording/boxing';
import { capitalized, dotted } from '@boxing/core/wording/phrases';
import { ownTimeText } from '@boxing/core/wording/standing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStack } from '../../app/routes';
import { phoneOffsetAt } from '../../services/phoneClock';
import { serverTime } from '../../services/serverClock';
import { Button, Text } from '../kit';
import { useLook } from '../theme';
import { PairCard } from '../tournament/PairCard';

export function ScheduleRow({ bout }: { bout: Bout }): ReactNode {
  const { t } = useTranslation();
  const { plannedAt, number, ring, category, stage } = bout;
  const title = dotted(
    plannedAt && clockOf(plannedAt),
    number === null ? t('tournament.unnumbered') : t('boxing.boutNumber', { number }),
  );
  const details = dotted(
    plannedAt && ownTimeText(t, plannedAt, phoneOffsetAt(plannedAt), serverTime()),
    ring === null ? t('following.noRing') : t('boxing.ring', { ring }),
    weightClassName(t, category.weightClass),
    stageName(t, stage),
  );
  return <PairCard bout={bout} title={capitalized(title)} details={details} />;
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
