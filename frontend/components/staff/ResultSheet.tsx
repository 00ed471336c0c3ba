import { Refusal } from '@boxing/core/refusal';
import type { BoutPatch } from '@boxing/core/schemas/organizer';
import type { Bout } from '@boxing/core/schemas/public';
import type { Translate } from '@boxing/core/texts/translator';
import { cornerOf } from '@boxing/core/tournament/bouts';
import { RESULT_TYPES } from '@boxing/core/vocabulary';
import { fullName, ringAndNumber } from '@boxing/core/wording/boxing';
import { capitalized, dotted } from '@boxing/core/wording/phrases';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBoutChange } from '../../hooks/useBoutChange';
import { failureText } from '../../services/failureText';
import { ChoiceRow } from '../coach/ChoiceRow';
import { Avatar, Button, Caption, Chips, Confirm, FieldError, RowGroup, Sheet } from '../kit';

function question(
  t: Translate,
  bout: Bout,
  { status, winnerId, resultType }: BoutPatch,
): { title: string; text: string } {
  if (!winnerId) {
    const act = status === 'cancelled' ? 'cancel' : 'reopen';
    return { title: `${t(`coach.staff.${act}`)}?`, text: t(`coach.staff.${act}Text`) };
  }
  const corner = cornerOf(bout, winnerId);
  return {
    title: t('coach.staff.winnerIs', { name: fullName(bout[corner]) }),
    text: capitalized(
      dotted(t(`boxing.corner.${corner}`), resultType && t(`boxing.resultType.${resultType}`)),
    ),
  };
}

function problemText(t: Translate, error: Error): string {
  const number = error instanceof Refusal ? error.body.boutNumber : undefined;
  return typeof number === 'number' ? t('coach.staff.reopenFirst', { number }) : failureText(t, error);
}

/** Scores, corrects, reopens or cancels a bout. Each asks first, since followers are told at once. */
export function ResultSheet({ bout, onClose }: { bout: Bout; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [winnerId, setWinnerId] = useState(bout.winnerId);
  const [resultType, setResultType] = useState(bout.resultType ?? 'points');
  const [asked, setAsked] = useState<BoutPatch>();
  // A toast would lie under the sheet.
  const { run, pending, error } = useBoutChange(bout, () => true);

  async function send(patch: BoutPatch): Promise<void> {
    if (await run(patch)) onClose();
    else setAsked(undefined);
  }

  const footer = (
    <>
      <FieldError text={error ? problemText(t, error) : undefined} />
      <Button
        writes
        title={t('coach.staff.record')}
        disabled={!winnerId}
        onPress={() => setAsked({ status: 'finished', winnerId, resultType })}
      />
    </>
  );
  return (
    <Sheet
      visible
      covered={Boolean(asked)}
      title={capitalized(ringAndNumber(t, bout))}
      onClose={onClose}
      footer={footer}
    >
      <Caption>{t('coach.staff.winner')}</Caption>
      <View role="radiogroup" aria-label={t('coach.staff.winner')}>
        <RowGroup>
          {(['red', 'blue'] as const).map((corner) => (
            <ChoiceRow
              key={corner}
              title={fullName(bout[corner])}
              subtitle={dotted(t(`boxing.corner.${corner}`), bout[corner].club.name)}
              leading={<Avatar person={bout[corner]} tone={corner} />}
              checked={winnerId === bout[corner].id}
              onPress={() => setWinnerId(bout[corner].id)}
            />
          ))}
        </RowGroup>
      </View>
      <Caption>{t('coach.staff.how')}</Caption>
      <Chips
        wrap
        label={t('coach.staff.how')}
        options={RESULT_TYPES.map((value) => ({ value, title: t(`boxing.resultType.${value}`) }))}
        value={resultType}
        onChange={setResultType}
      />
      {bout.status !== 'scheduled' && (
        <Button
          small
          writes
          variant="secondary"
          title={t('coach.staff.reopen')}
          onPress={() => setAsked({ status: 'scheduled' })}
        />
      )}
      {bout.status !== 'cancelled' && (
        <Button
          small
          writes
          variant="danger"
          title={t('coach.staff.cancel')}
          onPress={() => setAsked({ status: 'cancelled' })}
        />
      )}
      {asked && (
        <Confirm
          visible
          writes
          {...question(t, bout, asked)}
          icon={asked.winnerId ? 'emoji-events' : 'warning-amber'}
          danger={!asked.winnerId}
          busy={pending}
          confirmTitle={t('coach.staff.confirm')}
          onConfirm={() => void send(asked)}
          onClose={() => setAsked(undefined)}
        />
      )}
    </Sheet>
  );
}
