import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BoxerDetails } from '../../components/boxer/BoxerDetails';
import { FollowButton } from '../../components/following/FollowButton';
import { updatedText } from '../../components/following/updatedText';
import { Loaded } from '../../components/frame/Loaded';
import { PageScreen, Skeleton } from '../../components/kit';
import { ShareButton } from '../../components/share/ShareButton';
import { queries } from '../../hooks/queries';
import { untilNextReading, useFreshness } from '../../hooks/useFreshness';
import { useLiveTournaments } from '../../hooks/useLive';
import { useParams } from '../routes';

export function BoxerScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useParams<'Boxer'>();
  const query = useQuery({ ...queries.boxer(id), refetchInterval: untilNextReading });
  const freshness = useFreshness(query);
  const boxer = query.data;
  useLiveTournaments([boxer?.standing.tournament?.id]);
  return (
    <PageScreen
      title={t('following.boxer.title')}
      subtitle={boxer && updatedText(t, boxer.standing, freshness)}
      right={boxer && <ShareButton boxer={boxer} />}
      footer={boxer && <FollowButton boxer={boxer} />}
      onRefresh={query.refetch}
    >
      <Loaded query={query} skeleton={<Skeleton avatar count={2} lines={5} />}>
        {(loaded) => <BoxerDetails boxer={loaded} freshness={freshness} />}
      </Loaded>
    </PageScreen>
  );
}
