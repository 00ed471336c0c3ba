import { inQueueOrder } from '@boxing/core/ring/outlook';
import type { Bout, RingQueue, TournamentDetail } from '@boxing/core/schemas/public';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { queries } from '../../hooks/queries';
import { untilNextReading } from '../../hooks/useFreshness';
import { useHallDay } from '../../hooks/useHallDay';
import { Loaded } from '../frame/Loaded';
import { EmptyNote } from '../kit';
import { List } from '../kit/List';
import { useLook } from '../theme';
import { withNotes, type Note } from './items';
import { DayPicker, RingPicker, ringsOf } from './Pickers';
import { RingHeading, RingNote, ScheduleRow } from './Rows';
import { useFolded } from './useFolded';

/** A ring's number stands before its bouts, as their heading. */
type Item = Bout | Note | number;

export function Schedule({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const { id, days, utcOffset } = tournament;
  const today = useHallDay(utcOffset);
  const [chosenDay, setDay] = useState<string>();
  const [ring, setRing] = useState<number | null>(null);
  const day = days.find((one) => one === chosenDay) ?? days.find((one) => one >= today) ?? days.at(-1);
  // All rings come in one reply, so that switching between them needs no signal.
  const query = useQuery({
    ...queries.schedule(id, { day }),
    enabled: day !== undefined,
    refetchInterval: untilNextReading,
  });
  const bouts = query.data && inQueueOrder(query.data.bouts, query.data.queues);
  const { isFolded, unfold } = useFolded(day, bouts);
  if (day === undefined)
    return (
      <EmptyNote icon="event-note" title={t('tournament.noSchedule')} text={t('tournament.noScheduleHint')} />
    );

  const boutsOn = (one: number): Bout[] => bouts?.filter((bout) => bout.ring === one) ?? [];
  const queueOn = (one: number | null): RingQueue | undefined =>
    query.data?.queues.find((queue) => queue.ring === one);
  const items: Item[] = bouts
    ? [
        ...(ring ? [ring] : ringsOf(tournament)).flatMap((one) => [
          one,
          ...withNotes(
            boutsOn(one).filter((bout) => !isFolded(bout)),
            queueOn(one),
          ),
        ]),
        ...bouts.filter((bout) => ring === null && bout.ring === null),
      ]
    : [];
  return (
    <List
      gap={10}
      data={items}
      keyExtractor={(item) => (typeof item === 'number' ? `ring/${item}` : item.id)}
      getItemType={(item) => (typeof item === 'number' ? 'ring' : 'note' in item ? 'note' : 'bout')}
      renderItem={({ item }) =>
        typeof item === 'number' ? (
          <RingHeading
            tournamentId={id}
            ring={item}
            boutCount={
              boutsOn(item).length + (queueOn(item)?.waiting.filter((each) => each === null).length ?? 0)
            }
            foldedCount={boutsOn(item).filter(isFolded).length}
            onUnfold={() => unfold(boutsOn(item))}
          />
        ) : 'note' in item ? (
          <RingNote note={item.note} at={item.at} />
        ) : (
          <ScheduleRow bout={item} queue={queueOn(item.ring)} />
        )
      }
      onRefresh={query.refetch}
      ListHeaderComponent={
        <View style={tw`gap-2.5`}>
          <DayPicker days={days} today={today} value={day} onChange={setDay} />
          {tournament.rings > 1 && <RingPicker tournament={tournament} value={ring} onChange={setRing} />}
          <Loaded query={query}>{() => null}</Loaded>
        </View>
      }
    />
  );
}
