import type { Tournament } from '@boxing/core/schemas/public';
import { TOURNAMENT_STATUSES, type TournamentStatus } from '@boxing/core/vocabulary';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyNote, Rise, Segments } from '../kit';
import { useLook } from '../theme';
import { TournamentCard } from './TournamentCard';

const PAGE = 20;

function Cards({ tournaments }: { tournaments: Tournament[] }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const [shown, setShown] = useState(PAGE);
  return (
    <Rise style={tw`gap-3.5`}>
      {tournaments.slice(0, shown).map((tournament) => (
        <TournamentCard key={tournament.id} tournament={tournament} />
      ))}
      {tournaments.length > shown && (
        <Button variant="secondary" title={t('common.start.more')} onPress={() => setShown(shown + PAGE)} />
      )}
    </Rise>
  );
}

export function TournamentList({ tournaments }: { tournaments: Tournament[] }): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<TournamentStatus>();
  // The backend lists ongoing ones first, then upcoming, so the list opens on the most pressing tab that has any.
  const status = chosen ?? tournaments[0]?.status ?? 'ongoing';
  const listed = tournaments.filter((tournament) => tournament.status === status);
  return (
    <>
      <Segments
        label={t('common.tabs.Tournaments')}
        options={TOURNAMENT_STATUSES.map((value) => ({ value, title: t(`common.start.segments.${value}`) }))}
        value={status}
        onChange={setChosen}
      />
      {listed.length ? (
        <Cards key={status} tournaments={listed} />
      ) : (
        <EmptyNote
          icon="emoji-events"
          title={t('common.start.empty')}
          text={t(`common.start.emptyHint.${tournaments.length ? status : 'upcoming'}`)}
        />
      )}
    </>
  );
}
