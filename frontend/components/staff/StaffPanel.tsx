import { boardOf } from '@boxing/core/ring/board';
import { awaitedBouts, isQueueOf } from '@boxing/core/ring/outlook';
import { staffListsOf } from '@boxing/core/ring/staff-order';
import type { Bout, Schedule, TournamentDetail } from '@boxing/core/schemas/public';
import { useQuery } from '@tanstack/react-query';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { queries } from '../../hooks/queries';
import { useHallDay } from '../../hooks/useHallDay';
import { useSingleTap } from '../../hooks/useSingleTap';
import { Loaded } from '../frame/Loaded';
import { Banner, Button, Caption, EmptyNote, Segments, Text } from '../kit';
import { ringsOf } from '../schedule/Pickers';
import { useLook } from '../theme';
import { BreakControl } from './BreakControl';
import { OrderSheet } from './OrderSheet';
import { ResultSheet } from './ResultSheet';
import { StaffBout, type OpenedSheet } from './StaffBout';

const PAGE = 12;
const GROUPS = { open: ['currentRound', 'otherRounds', 'otherDays'], over: ['over'] } as const;

interface RingDeskProps {
  tournament: TournamentDetail;
  ring: number;
  schedule: Schedule;
}

function RingDesk({ tournament, ring, schedule }: RingDeskProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const today = useHallDay(tournament.utcOffset);
  const singleTap = useSingleTap();
  const [tab, setTab] = useState<keyof typeof GROUPS>('open');
  const [shown, setShown] = useState(PAGE);
  const [sheet, setSheet] = useState<OpenedSheet>();

  const bouts = awaitedBouts(schedule);
  const lists = staffListsOf({ ...schedule, bouts }, today, tournament.currentRound);
  const rest = GROUPS[tab].flatMap((group) => lists[group].map((bout, index) => ({ bout, group, index })));
  const card = (bout: Bout, onTop = false): ReactNode => (
    <StaffBout key={bout.id} {...{ bout, today, onTop, singleTap }} onOpen={setSheet} />
  );
  const byId = (id: string | null | undefined): Bout | undefined => bouts.find((bout) => bout.id === id);
  const opened = byId(sheet?.boutId);
  const queue =
    opened && schedule.queues.find((each) => isQueueOf(each, opened) && !each.over && each.day <= today);
  const close = (): void => setSheet(undefined);

  return (
    <View style={tw`column gap-3`}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
        <Text role="heading" aria-level={2} variant="title">
          {t('staff.title')}
        </Text>
        <BreakControl
          tournamentId={tournament.id}
          ring={ring}
          utcOffset={tournament.utcOffset}
          until={boardOf(schedule, today).breakUntil}
        />
      </View>
      {lists.inRing.map((bout) => card(bout, true))}
      {lists.next.length > 0 && <Caption>{t('board.next')}</Caption>}
      {lists.next.map((bout) => card(bout, true))}
      {lists.unscored.length > 0 && (
        <Banner icon="help-outline" title={t('staff.unscored')} text={t('staff.unscoredText')} />
      )}
      {lists.unscored.map((bout) => card(bout))}
      <Segments
        label={t('staff.title')}
        options={(['open', 'over'] as const).map((value) => ({ value, title: t(`staff.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {rest.length === 0 && <EmptyNote icon="sports-mma" tone="neutral" title={t('staff.none')} />}
      {rest.slice(0, shown).map(({ bout, group, index }) => (
        <Fragment key={bout.id}>
          {index === 0 && group !== 'over' && <Caption>{t(`staff.${group}`)}</Caption>}
          {card(bout)}
        </Fragment>
      ))}
      {rest.length > shown && (
        <Button variant="secondary" title={t('common.start.more')} onPress={() => setShown(shown + PAGE)} />
      )}
      {opened && sheet?.kind === 'result' && (
        <ResultSheet bout={opened} tapped={sheet.winnerId} onClose={close} />
      )}
      {opened && sheet?.kind === 'order' && (
        <OrderSheet
          bout={opened}
          waiting={queue?.waiting.map(byId)}
          otherRings={ringsOf(tournament).filter((other) => other !== ring)}
          onClose={close}
        />
      )}
    </View>
  );
}

/** The board's organizer mode, for the tournament's ring staff. */
export function StaffPanel({ tournamentId, ring }: { tournamentId: string; ring: number }): ReactNode {
  const header = useQuery(queries.tournament(tournamentId));
  const query = useQuery(queries.schedule(tournamentId, { ring }));
  if (!header.data) return <Loaded query={header}>{() => null}</Loaded>;
  const tournament = header.data;
  return <Loaded query={query}>{(schedule) => <RingDesk {...{ tournament, ring, schedule }} />}</Loaded>;
}
