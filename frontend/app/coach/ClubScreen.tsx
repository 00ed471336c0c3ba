import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryList } from '../../components/coach/EntryList';
import { PairingList } from '../../components/coach/PairingList';
import { ResultList } from '../../components/coach/ResultList';
import { RosterList } from '../../components/coach/RosterList';
import { Button, PageScreen, Segments } from '../../components/kit';
import { clubQueries } from '../../hooks/club';
import { useLiveTournaments } from '../../hooks/useLive';
import { useMe } from '../../hooks/useMe';
import type { CoachParams } from './params';

const TABS = ['roster', 'entries', 'pairings', 'results'] as const;

/** A boxer may be drawn without an entry, and entered without being public yet, so both lists count. */
function useLiveClub(): void {
  const entries = useQuery(clubQueries.entries).data?.entries ?? [];
  const entrants = useQuery(clubQueries.entrants).data?.entrants ?? [];
  useLiveTournaments([
    ...entries.map(({ tournament }) => (tournament.status === 'finished' ? null : tournament.id)),
    ...entrants.map(({ standing }) => standing.tournament?.id),
  ]);
}

export function ClubScreen({ navigation }: NativeStackScreenProps<CoachParams, 'Club'>): ReactNode {
  const { t } = useTranslation();
  const club = useMe()?.club;
  const [tab, setTab] = useState<(typeof TABS)[number]>('roster');
  useLiveClub();

  const footer =
    tab === 'roster' ? (
      <Button
        writes
        icon="person-add"
        title={t('coach.roster.add')}
        onPress={() => navigation.navigate('Athlete', {})}
      />
    ) : tab === 'entries' ? (
      <Button
        writes
        icon="playlist-add"
        title={t('coach.entries.add')}
        onPress={() => navigation.navigate('Entry')}
      />
    ) : undefined;
  const options = TABS.map((value) => ({ value, title: t(`coach.tabs.${value}`) }));
  return (
    <PageScreen
      title={club?.name ?? ''}
      subtitle={t('coach.area')}
      scroll={false}
      top={<Segments label={t('coach.area')} options={options} value={tab} onChange={setTab} />}
      footer={footer}
    >
      {tab === 'roster' && <RosterList onOpen={(id) => navigation.navigate('Athlete', { id })} />}
      {tab === 'entries' && <EntryList />}
      {tab === 'pairings' && <PairingList />}
      {tab === 'results' && <ResultList />}
    </PageScreen>
  );
}
