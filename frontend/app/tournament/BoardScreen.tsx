import { boardOf } from '@boxing/core/ring/board';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Board } from '../../components/board/Board';
import { KeepAwake } from '../../components/board/KeepAwake';
import { Loaded } from '../../components/frame/Loaded';
import { Banner, EmptyNote, IconButton, PageScreen } from '../../components/kit';
import { StaffPanel } from '../../components/staff/StaffPanel';
import { queries } from '../../hooks/queries';
import { useBoardVoice } from '../../hooks/useBoardVoice';
import { untilNextReading } from '../../hooks/useFreshness';
import { useHallDay } from '../../hooks/useHallDay';
import { useLiveTournaments } from '../../hooks/useLive';
import { useMe } from '../../hooks/useMe';
import { useNewCalls } from '../../hooks/useNewCalls';
import { useParams } from '../routes';

function RingBoard({ tournamentId, ring }: { tournamentId: string; ring: number }): ReactNode {
  const { t } = useTranslation();
  const { data: tournament } = useQuery(queries.tournament(tournamentId));
  // Every day's bouts: a ring may run past midnight, or box a pair ahead of its day.
  const query = useQuery({
    ...queries.schedule(tournamentId, { ring }),
    refetchOnMount: 'always',
    refetchInterval: untilNextReading,
  });
  const today = useHallDay(tournament?.utcOffset);
  const voice = useBoardVoice();
  const isStaff = useMe()?.staffTournamentIds.includes(tournamentId);
  const [watching, setWatching] = useState(false);
  useLiveTournaments([tournament?.id]);
  useNewCalls(query.data?.bouts, query.dataUpdatedAt, voice.announce);

  if (!Number.isInteger(ring) || ring < 1 || ring > (tournament?.rings ?? ring))
    return (
      <PageScreen title={t('board.title')}>
        <EmptyNote icon="search-off" tone="neutral" title={t('board.noSuchRing')} />
      </PageScreen>
    );

  const buttons = (
    <>
      {isStaff && (
        <IconButton
          icon={watching ? 'gavel' : 'tv'}
          label={t(watching ? 'staff.title' : 'board.title')}
          onPress={() => setWatching(!watching)}
        />
      )}
      <IconButton
        icon={voice.muted ? 'volume-off' : 'volume-up'}
        label={t(voice.muted ? 'board.unmute' : 'board.mute')}
        active={!voice.muted}
        onPress={voice.toggle}
      />
    </>
  );
  return (
    <PageScreen wide title={t('board.ofRing', { ring })} subtitle={tournament?.name} right={buttons}>
      {isStaff && !watching ? (
        <StaffPanel tournamentId={tournamentId} ring={ring} />
      ) : (
        <Loaded query={query}>
          {(schedule) => <Board ring={ring} today={today} {...boardOf(schedule, today)} />}
        </Loaded>
      )}
      {voice.fallsBack && !voice.muted && <Banner icon="record-voice-over" text={t('board.noKazakhVoice')} />}
    </PageScreen>
  );
}

export function BoardScreen(): ReactNode {
  const { tournamentId, ring } = useParams<'Board'>();
  const focused = useIsFocused();
  // A link to another ring reuses this screen, and that ring's open call is not a new one.
  return (
    <>
      {focused && <KeepAwake />}
      <RingBoard key={`${tournamentId}/${ring}`} tournamentId={tournamentId} ring={ring} />
    </>
  );
}
