import type { Bout, BoxerRow, NextBout } from '@boxing/core/schemas/public';
import { awaitsResult, cornerOf } from '@boxing/core/tournament/bouts';
import { outcomeText } from '@boxing/core/wording/boxing';
import { dateRange } from '@boxing/core/wording/dates';
import { capitalized, dotted } from '@boxing/core/wording/phrases';
import { decidingBout, hallNow, occasionText, standingHint } from '@boxing/core/wording/standing';
import type { HallNow } from '@boxing/core/wording/start';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStack } from '../../app/routes';
import type { Freshness } from '../../hooks/useFreshness';
import { Hairline, Icon, IconLine, Text, Touch } from '../kit';
import { useLook } from '../theme';
import { OpponentRow } from './OpponentRow';
import { QueueLines } from './QueueLines';
import { StartFigures } from './StartFigures';

interface PanelProps<B> {
  bout: B;
  boxerId: string;
  hall: HallNow;
}

function NextBoutPanel({ bout, boxerId, hall, stale }: PanelProps<NextBout> & { stale: boolean }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const stack = useStack();
  const corner = cornerOf(bout, boxerId);
  const live = bout.status === 'called' && !stale && !awaitsResult(bout, hall.now);
  return (
    <Touch
      onPress={() => stack.push('Bout', { id: bout.id })}
      style={tw.style('gap-2.5 rounded-2xl p-3', live ? 'bg-greenFill' : 'bg-field')}
    >
      <StartFigures bout={bout} hall={hall} stale={stale} />
      <Hairline />
      <View style={tw`gap-1`}>
        <QueueLines bout={bout} hall={hall} stale={stale} />
        <View style={tw`flex-row items-center gap-1.5`}>
          <Icon name="fiber-manual-record" size={16} color={corner} />
          <Text variant="label" color={corner} style={tw`flex-1`}>
            {capitalized(t(`boxing.corner.${corner}`))}
          </Text>
        </View>
      </View>
    </Touch>
  );
}

function ResultPanel({ bout, boxerId, hall }: PanelProps<Bout>): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const stack = useStack();
  const won = bout.winnerId === boxerId;
  return (
    <Touch
      onPress={() => stack.push('Bout', { id: bout.id })}
      style={tw.style('gap-0.5 rounded-2xl p-3', won ? 'bg-greenFill' : 'bg-field')}
    >
      <Text variant="tiny" weight="semibold" color="quiet">
        {capitalized(occasionText(t, bout, hall))}
      </Text>
      <Text variant="h3" color={won ? 'green' : 'text'}>
        {capitalized(outcomeText(t, bout, boxerId))}
      </Text>
    </Touch>
  );
}

/** The next bout or the deciding result, with the opponent, or else what the state means. */
export function StandingBody({ boxer, freshness }: { boxer: BoxerRow; freshness: Freshness }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const { standing } = boxer;
  const { state, nextBout, tournament } = standing;
  const decided = decidingBout(standing);
  const shown = nextBout ?? decided;
  const hint = standingHint(t, standing);
  const common = { boxerId: boxer.id, hall: hallNow(standing, freshness.now) };
  return (
    <View style={tw`gap-3`}>
      {nextBout && <NextBoutPanel {...common} bout={nextBout} stale={freshness.stale} />}
      {decided && <ResultPanel {...common} bout={decided} />}
      {shown && <OpponentRow bout={shown} boxerId={boxer.id} />}
      {hint && (
        <View style={tw`gap-1.5`}>
          {tournament && state !== 'not_entered' && (!shown || state === 'medal') && (
            <IconLine icon="event">
              {dotted(tournament.name, dateRange(t, tournament.startDate, tournament.endDate))}
            </IconLine>
          )}
          <IconLine icon="info-outline">{hint}</IconLine>
        </View>
      )}
    </View>
  );
}
