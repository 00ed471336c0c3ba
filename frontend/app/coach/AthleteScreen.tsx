import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AthleteForm } from '../../components/coach/AthleteForm';
import { Loaded } from '../../components/frame/Loaded';
import { EmptyNote, PageScreen } from '../../components/kit';
import { clubQueries } from '../../hooks/club';
import type { CoachParams } from './params';

export function AthleteScreen({ route }: NativeStackScreenProps<CoachParams, 'Athlete'>): ReactNode {
  const { t } = useTranslation();
  const id = route.params?.id;
  const roster = useQuery(clubQueries.roster);
  const listed = roster.data?.boxers.find((boxer) => boxer.id === id);
  // Kept once found, so that a change of the roster cannot take an open form away.
  const [boxer, setBoxer] = useState(listed);
  if (listed && !boxer) setBoxer(listed);

  if (!id || boxer) return <AthleteForm initial={boxer} />;
  return (
    <PageScreen title={t('coach.tabs.roster')}>
      <Loaded query={roster}>
        {() => <EmptyNote icon="person-off" tone="neutral" title={t('errors.code.not_found')} />}
      </Loaded>
    </PageScreen>
  );
}
