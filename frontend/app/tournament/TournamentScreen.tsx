import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Brackets } from '../../components/bracket/Brackets';
import { Loaded } from '../../components/frame/Loaded';
import { IconButton, PageScreen, Segments } from '../../components/kit';
import { Schedule } from '../../components/schedule/Schedule';
import { FollowedMarks } from '../../components/tournament/FollowedMarks';
import { TournamentFacts } from '../../components/tournament/TournamentFacts';
import { WhoIsNext } from '../../components/tournament/WhoIsNext';
import { queries } from '../../hooks/queries';
import { useKeepForSearch } from '../../hooks/search';
import { useLiveTournaments } from '../../hooks/useLive';
import { useParams, useStack } from '../routes';

const TABS = ['brackets', 'schedule', 'next'] as const;

export function TournamentScreen(): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const { id, tab: linkedTab, categoryId } = useParams<'Tournament'>();
  const tab = TABS.find((known) => known === linkedTab) ?? 'brackets';
  const query = useQuery(queries.tournament(id));
  useLiveTournaments([query.data?.id]);
  useKeepForSearch(id);

  const top = query.data && (
    <>
      <TournamentFacts tournament={query.data} />
      <Segments
        label={t('tournament.sections')}
        options={TABS.map((value) => ({ value, title: t(`tournament.tabs.${value}`) }))}
        value={tab}
        onChange={(chosen) => stack.setParams({ tab: chosen })}
      />
    </>
  );
  const search = query.data && (
    <IconButton
      icon="search"
      label={t('tournament.search')}
      onPress={() => stack.push('Search', { tournamentId: id })}
    />
  );
  return (
    <PageScreen
      title={query.data?.name ?? t('tournament.title')}
      right={search}
      top={top}
      scroll={tab === 'brackets'}
    >
      <FollowedMarks>
        <Loaded query={query}>
          {(tournament) => {
            if (tab === 'schedule') return <Schedule tournament={tournament} />;
            if (tab === 'next') return <WhoIsNext tournamentId={id} />;
            return (
              <Brackets
                tournament={tournament}
                categoryId={categoryId}
                onChoose={(chosen) => stack.setParams({ categoryId: chosen })}
              />
            );
          }}
        </Loaded>
      </FollowedMarks>
    </PageScreen>
  );
}
