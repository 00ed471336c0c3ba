import { hallDay, MINUTE } from '@boxing/core/time';
import { boardOf } from '@boxing/core/tournament/board';
import { DEFAULT_UTC_OFFSET } from '@boxing/core/vocabulary';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Board } from '../../components/board/Board';
import { KeepAwake } from '../../components/board/KeepAwake';
import { Loaded } from '../../components/frame/Loaded';
import { Banner, EmptyNote, IconButton, PageScreen } from '../../components/kit';
import { queries } from '../../hooks/queries';
import { useBoardVoice } from '../../hooks/useBoardVoice';
import { useLiveTournaments } from '../../hooks/useLive';
import { useNewCalls } from '../../hooks/useNewCalls';
import { useServerNow } from '../../hooks/useServerNow';
import { useParams } from '../routes';

function RingBoard({ tournamentId, ring }: { tournamentId: string; ring: number }): ReactNode {
  const { t } = useTranslation();
  const { data: tournament } = useQuery(queries.tournament(tournamentId));
  // Every day's bouts: a ring may run past midnight, or box a pair ahead of its day.
  const query = useQuery({ ...queries.schedule(tournamentId, { ring }), refetchOnMount: 'always' });
  const today = hallDay(useServerNow(MINUTE), tournament?.utcOffset ?? DEFAULT_UTC_OFFSET);
  const voice = useBoardVoice();
  useLiveTournaments([tournament?.id]);
  useNewCalls(query.data?.bouts, query.dataUpdatedAt, voice.announce);

  const mute = (
    <IconButton
      icon={voice.muted ? 'volume-off' : 'volume-up'}
      label={t(voice.muted ? 'board.unmute' : 'board.mute')}
      active={!voice.muted}
      onPress={voice.toggle}
    />
  );
  return (
    <PageScreen wide title={t('board.title')} subtitle={tournament?.name} right={mute}>
      {tournament && !(ring >= 1 && ring <= tournament.rings) ? (
        <EmptyNote icon="search-off" tone="neutral" title={t('board.noSuchRing')} />
      ) : (
        <Loaded query={query}>{({ bouts }) => <Board ring={ring} {...boardOf(bouts, today)} />}</Loaded>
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
