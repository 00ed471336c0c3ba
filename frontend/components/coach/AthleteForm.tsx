import { athleteSchema, type Athlete, type RosterBoxer, type TypedAthlete } from '@boxing/core/schemas/club';
import { typedFromDay } from '@boxing/core/typed-day';
import { fullName } from '@boxing/core/wording/boxing';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CLUB_KEY } from '../../hooks/club';
import { usePhotoDraft } from '../../hooks/usePhotoDraft';
import { useWrite } from '../../hooks/useWrite';
import { failureText } from '../../services/failureText';
import { http } from '../../services/http';
import { queryClient } from '../../services/queryClient';
import { showToast } from '../../store/toast';
import { Banner, Button, Card, PageScreen } from '../kit';
import { useLook } from '../theme';
import { FormText, markRefusedFields } from './FormFields';
import { IdentityFields } from './IdentityFields';
import { LeaveGuard } from './LeaveGuard';
import { PhotoField } from './PhotoField';
import { RemoveAthlete } from './RemoveAthlete';

function typedFields(boxer: RosterBoxer | undefined): Partial<TypedAthlete> {
  return {
    surname: boxer?.surname ?? '',
    name: boxer?.name ?? '',
    birthDate: boxer ? typedFromDay(boxer.birthDate) : '',
    sex: boxer?.sex,
    heightCm: String(boxer?.heightCm ?? ''),
  };
}

export function AthleteForm({ initial }: { initial?: RosterBoxer }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  // A new boxer is stored before the photos, so a retry after a failed photo edits and adds no twin.
  const [stored, setStored] = useState(initial);
  const [photosFailed, setPhotosFailed] = useState(false);
  const [done, setDone] = useState(false);
  const form = useForm<TypedAthlete, unknown, Athlete>({
    resolver: zodResolver(athleteSchema),
    defaultValues: typedFields(initial),
  });
  const { isDirty } = useFormState({ control: form.control });
  const photos = usePhotoDraft(stored?.photos ?? []);

  async function send(athlete: Athlete): Promise<void> {
    setPhotosFailed(false);
    const saved = await (stored
      ? http.put<RosterBoxer>(`/roster/${stored.id}`, athlete)
      : http.post<RosterBoxer>('/roster', athlete));
    setStored(saved);
    await photos
      .send(saved, setStored)
      .catch((error: unknown) => {
        setPhotosFailed(true);
        throw error;
      })
      .finally(() => queryClient.invalidateQueries({ queryKey: CLUB_KEY }));
  }

  const { run, pending, error } = useWrite(send, {
    onError(failure) {
      markRefusedFields(failure, form.setError);
      return true;
    },
    onSuccess() {
      showToast({ text: t('coach.roster.saved') });
      setDone(true);
    },
  });

  const footer = (
    <>
      {error && (
        <Banner
          icon="error-outline"
          tone="error"
          title={photosFailed ? t('coach.photos.notSent') : undefined}
          text={failureText(t, error)}
        />
      )}
      <Button
        writes
        busy={pending || done}
        title={t('common.save')}
        onPress={() => void form.handleSubmit(run)()}
      />
    </>
  );
  return (
    <PageScreen title={stored ? fullName(stored) : t('coach.roster.newTitle')} footer={footer}>
      <FormProvider {...form}>
        <Card style={tw`gap-3.5`}>
          <IdentityFields boxer={stored} />
          <FormText
            name="heightCm"
            label={t('coach.roster.height')}
            hint={t('coach.roster.optional')}
            keyboardType="number-pad"
          />
        </Card>
      </FormProvider>
      <PhotoField draft={photos} />
      {initial && <RemoveAthlete boxer={initial} onRemoved={() => setDone(true)} />}
      <LeaveGuard unsaved={isDirty || photos.changed} done={done} />
    </PageScreen>
  );
}
