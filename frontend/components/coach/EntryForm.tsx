import { isActiveEntry } from '@boxing/core/club-limits';
import { entryBatchSchema, type EntryBatch, type RosterBoxer } from '@boxing/core/schemas/club';
import type { ClubEntry } from '@boxing/core/schemas/club-progress';
import type { Tournament } from '@boxing/core/schemas/public';
import type { Level } from '@boxing/core/vocabulary';
import { dateRange } from '@boxing/core/wording/dates';
import { dotted } from '@boxing/core/wording/phrases';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { FormProvider, useController, useFieldArray, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { clubQueries } from '../../hooks/club';
import { useWrite } from '../../hooks/useWrite';
import { failureText } from '../../services/failureText';
import { http } from '../../services/http';
import { queryClient } from '../../services/queryClient';
import { showToast } from '../../store/toast';
import { Button, Caption, FieldError, PageScreen, RowGroup } from '../kit';
import { ChoiceRow } from './ChoiceRow';
import { EntryAthlete } from './EntryAthlete';
import { markRefusedFields } from './FormFields';
import { LeaveGuard } from './LeaveGuard';

/** Takes the tournaments that are open for entries. */
export function EntryForm({
  tournaments,
  roster,
}: {
  tournaments: Tournament[];
  roster: RosterBoxer[];
}): ReactNode {
  const { t } = useTranslation();
  const { data, refetch } = useQuery(clubQueries.entries);
  const entries = data?.entries ?? [];
  const [done, setDone] = useState(false);
  const form = useForm({
    resolver: zodResolver(entryBatchSchema),
    defaultValues: { tournamentId: tournaments.length === 1 ? tournaments[0]!.id : '', athletes: [] },
  });
  const { control } = form;
  const { errors } = useFormState({ control });
  const { value: tournamentId, onChange: chooseTournament } = useController({
    control,
    name: 'tournamentId',
  }).field;
  const { fields: athletes, append, remove } = useFieldArray({ control, name: 'athletes' });

  const { run, pending, error } = useWrite(
    (batch: EntryBatch) => http.post<{ entries: ClubEntry[] }>('/entries', batch),
    {
      onError(failure) {
        markRefusedFields(failure, form.setError);
        // Another coach of the club may have entered one of them, and the list then marks which.
        void refetch();
        return true;
      },
      onSuccess(list) {
        setDone(true);
        queryClient.setQueryData(clubQueries.entries.queryKey, list);
        showToast({ text: t('coach.entries.sent') });
      },
    },
  );

  function problem(): string | undefined {
    if (errors.tournamentId) return t('coach.entries.chooseTournament');
    if (errors.athletes)
      return t(athletes.length === 0 ? 'coach.entries.chooseAthletes' : 'errors.code.invalid');
    return error ? failureText(t, error) : undefined;
  }

  function rowOf(boxer: RosterBoxer): ReactNode {
    const index = athletes.findIndex(({ boxerId }) => boxerId === boxer.id);
    const own = entries.filter(({ boxerId }) => boxerId === boxer.id);
    // No level is guessed for a first entry: a novice must never meet the experienced by default.
    const athlete = { boxerId: boxer.id, declaredWeightKg: '', level: own[0]?.level as Level };
    return (
      <EntryAthlete
        key={boxer.id}
        boxer={boxer}
        index={index}
        entered={!done && own.some((entry) => entry.tournamentId === tournamentId && isActiveEntry(entry))}
        onToggle={() => (index < 0 ? append(athlete, { shouldFocus: false }) : remove(index))}
      />
    );
  }

  const footer = (
    <>
      <FieldError text={problem()} />
      <Button
        writes
        busy={pending || done}
        title={t('coach.entries.send')}
        onPress={() => void form.handleSubmit(run)()}
      />
    </>
  );
  return (
    <PageScreen title={t('coach.entries.formTitle')} footer={footer}>
      <Caption>{t('coach.entries.tournament')}</Caption>
      <View role="radiogroup" aria-label={t('coach.entries.tournament')}>
        <RowGroup>
          {tournaments.map(({ id, name, city, startDate, endDate }) => (
            <ChoiceRow
              key={id}
              title={name}
              subtitle={dotted(city, dateRange(t, startDate, endDate))}
              checked={id === tournamentId}
              onPress={() => chooseTournament(id)}
            />
          ))}
        </RowGroup>
      </View>
      <Caption>{t('coach.entries.athletes')}</Caption>
      <FormProvider {...form}>
        <RowGroup>{roster.map(rowOf)}</RowGroup>
      </FormProvider>
      <LeaveGuard unsaved={athletes.length > 0} done={done} />
    </PageScreen>
  );
}
