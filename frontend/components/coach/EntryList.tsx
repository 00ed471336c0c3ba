import { isActiveEntry } from '@boxing/core/club-limits';
import type { ClubEntry } from '@boxing/core/schemas/club-progress';
import { fullName, weightClassName } from '@boxing/core/wording/boxing';
import { decimal, dotted } from '@boxing/core/wording/phrases';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CLUB_KEY, clubQueries } from '../../hooks/club';
import { useWrite } from '../../hooks/useWrite';
import { http } from '../../services/http';
import { queryClient } from '../../services/queryClient';
import { Loaded } from '../frame/Loaded';
import { Button, Caption, Card, Confirm, EmptyNote, Pill, Text } from '../kit';
import { List } from '../kit/List';
import { useLook } from '../theme';

const LOOKS = {
  submitted: { tone: 'amber', icon: 'hourglass-top' },
  accepted: { tone: 'green', icon: 'check' },
  weighed: { tone: 'green', icon: 'done-all' },
  rejected: { tone: 'error', icon: 'block' },
  withdrawn: { tone: 'neutral', icon: 'undo' },
} as const;

function EntryCard({ entry, onWithdraw }: { entry: ClubEntry; onWithdraw: () => void }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const { boxer, category, status, weighedKg } = entry;
  const kg = (value: number): string => t('boxing.kg', { value: decimal(value) });
  return (
    <Card style={tw`gap-1`}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1`}>
        <Text variant="title" style={tw`shrink`}>
          {fullName(boxer)}
        </Text>
        <Pill text={t(`coach.entries.status.${status}`)} {...LOOKS[status]} />
      </View>
      <Text variant="small" color="quiet">
        {dotted(
          kg(entry.declaredWeightKg),
          weighedKg !== null && t('coach.entries.weighed', { weight: kg(weighedKg) }),
          t(`boxing.level.${entry.level}`),
          category && weightClassName(t, category.weightClass),
        )}
      </Text>
      {entry.tournament.status === 'upcoming' && isActiveEntry(entry) && (
        <Button
          small
          writes
          variant="secondary"
          title={t('coach.entries.withdraw')}
          label={`${t('coach.entries.withdraw')}: ${fullName(boxer)}`}
          onPress={onWithdraw}
          style={tw`mt-1.5 self-start`}
        />
      )}
    </Card>
  );
}

export function EntryList(): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const list = useQuery(clubQueries.entries);
  const [asked, setAsked] = useState<ClubEntry>();
  const { run, pending } = useWrite(
    ({ tournamentId, boxerId }: ClubEntry) => http.delete(`/entries/${tournamentId}/${boxerId}`),
    {
      onSuccess: () => queryClient.invalidateQueries({ queryKey: CLUB_KEY }),
    },
  );

  return (
    <>
      <Loaded query={list}>
        {({ entries }) => (
          <List
            gap={10}
            data={entries}
            keyExtractor={({ tournamentId, boxerId }) => `${tournamentId}/${boxerId}`}
            onRefresh={list.refetch}
            ListEmptyComponent={
              <EmptyNote
                icon="assignment"
                title={t('coach.entries.empty')}
                text={t('coach.entries.emptyHint')}
              />
            }
            renderItem={({ item: entry, index }) => (
              <View style={tw`gap-3`}>
                {entry.tournamentId !== entries[index - 1]?.tournamentId && (
                  <Caption>{entry.tournament.name}</Caption>
                )}
                <EntryCard entry={entry} onWithdraw={() => setAsked(entry)} />
              </View>
            )}
          />
        )}
      </Loaded>
      {asked && (
        <Confirm
          visible
          danger
          writes
          busy={pending}
          icon="undo"
          title={t('coach.entries.withdrawQuestion')}
          text={t('coach.entries.withdrawText', {
            name: fullName(asked.boxer),
            tournament: asked.tournament.name,
          })}
          confirmTitle={t('coach.entries.withdraw')}
          onConfirm={() => void run(asked).then(() => setAsked(undefined))}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}
