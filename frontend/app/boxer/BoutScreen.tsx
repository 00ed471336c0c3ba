import { ringAndNumber } from '@boxing/core/wording/boxing';
import { capitalized } from '@boxing/core/wording/phrases';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BoutDetails } from '../../components/bout/BoutDetails';
import { updatedText } from '../../components/following/updatedText';
import { Loaded } from '../../components/frame/Loaded';
import { PageScreen, Skeleton } from '../../components/kit';
import { queries } from '../../hooks/queries';
import { untilNextReading, useFreshness } from '../../hooks/useFreshness';
import { useLiveTournaments } from '../../hooks/useLive';
import { useParams } from '../routes';

export function BoutScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useParams<'Bout'>();
  const query = useQuery({ ...queries.bout(id), refetchInterval: untilNextReading });
  const freshness = useFreshness(query);
  const bout = query.data;
  useLiveTournaments([bout?.tournamentId]);
  return (
    <PageScreen
      title={(bout && capitalized(ringAndNumber(t, bout))) || t('following.bout.title')}
      subtitle={bout && updatedText(t, bout, freshness)}
      onRefresh={query.refetch}
    >
      <Loaded query={query} skeleton={<Skeleton avatar count={3} />}>
        {(loaded) => <BoutDetails bout={loaded} freshness={freshness} />}
      </Loaded>
    </PageScreen>
  );
}
