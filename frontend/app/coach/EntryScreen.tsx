import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryForm } from '../../components/coach/EntryForm';
import { Loaded } from '../../components/frame/Loaded';
import { EmptyNote, PageScreen } from '../../components/kit';
import { clubQueries } from '../../hooks/club';
import { queries } from '../../hooks/queries';
import type { CoachParams } from './params';

export function EntryScreen({ navigation }: NativeStackScreenProps<CoachParams, 'Entry'>): ReactNode {
  const { t } = useTranslation();
  const tournaments = useQuery(queries.tournaments);
  const roster = useQuery(clubQueries.roster);
  const open = tournaments.data?.tournaments.filter(({ status }) => status === 'upcoming') ?? [];
  const boxers = roster.data?.boxers ?? [];
  if (open.length > 0 && boxers.length > 0) return <EntryForm tournaments={open} roster={boxers} />;

  const add = { title: t('coach.roster.add'), onPress: () => navigation.navigate('Athlete', {}) };
  return (
    <PageScreen title={t('coach.entries.formTitle')}>
      {open.length === 0 ? (
        <Loaded query={tournaments}>
          {() => (
            <EmptyNote
              icon="lock-clock"
              tone="neutral"
              title={t('coach.entries.noTournaments')}
              text={t('coach.entries.emptyHint')}
            />
          )}
        </Loaded>
      ) : (
        <Loaded query={roster}>
          {() => (
            <EmptyNote
              icon="groups"
              title={t('coach.roster.empty')}
              text={t('coach.roster.emptyHint')}
              action={add}
            />
          )}
        </Loaded>
      )}
    </PageScreen>
  );
}
