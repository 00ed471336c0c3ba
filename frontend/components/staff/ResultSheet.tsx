import type { BoutPatch } from '@boxing/core/schemas/organizer';
import type { Bout } from '@boxing/core/schemas/public';
import type { Translate } from '@boxing/core/texts/translator';
import { cornerOf, isOver, pairOf } from '@boxing/core/tournament/bouts';
import { RESULT_TYPES } from '@boxing/core/vocabulary';
import { fullName, outcomeText } from '@boxing/core/wording/boxing';
import { dotted } from '@boxing/core/wording/phrases';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { changeBout, useSheetWrite } from '../../hooks/staff';
import { ChoiceRow } from '../coach/ChoiceRow';
import { Avatar, Banner, Button, Caption, Chips, FieldError, RowGroup, Sheet, Text } from '../kit';
import { boutTitle, surnamesOf } from './wording';

const UNDOINGS = { reopen: 'scheduled', cancel: 'cancelled' } as const;

/** What must not have changed under the open sheet. A call or a move may. */
function verdictOf(bout: Bout): string {
  return [isOver(bout) && bout.status, bout.winnerId, bout.resultType, ...pairOf(bout).sort()].join();
}

function verdictText(t: Translate, bout: Bout): string {
  const { winnerId } = bout;
  if (winnerId) return `${fullName(bout[cornerOf(bout, winnerId)])}: ${outcomeText(t, bout, winnerId)}`;
  return dotted(surnamesOf(bout), t(`boxing.boutStatus.${bout.status}`));
}

interface ResultSheetProps {
  bout: Bout;
  /** The winner that was tapped to open it. */
  tapped?: string;
  onClose: () => void;
}

/** Scores, corrects, reopens or cancels a bout. Followers are told at once, so each names what it does first. */
export function ResultSheet({ bout, tapped, onClose }: ResultSheetProps): ReactNode {
  const { t } = useTranslation();
  const [seen, setSeen] = useState(verdictOf(bout));
  const [winnerId, setWinnerId] = useState(tapped ?? bout.winnerId);
  const [resultType, setResultType] = useState(
    bout.resultType ?? (bout.withdrawnIds?.length ? 'wo' : 'points'),
  );
  const [undoing, setUndoing] = useState<keyof typeof UNDOINGS>();
  const title = boutTitle(t, bout);
  const { save, pending, problem, close } = useSheetWrite(
    title,
    (patch: BoutPatch) => changeBout(bout, patch),
    onClose,
  );
  const overtaken = !pending && verdictOf(bout) !== seen;
  const winner = [bout.red, bout.blue].find(({ id }) => id === winnerId);

  const footer = (
    <>
      {overtaken ? (
        <Banner
          icon="warning-amber"
          title={t('staff.overtaken')}
          text={verdictText(t, bout)}
          action={{ title: t('staff.changeAnyway'), onPress: () => setSeen(verdictOf(bout)) }}
        />
      ) : (
        <FieldError text={problem} />
      )}
      {undoing ? (
        <Button
          writes
          variant="danger"
          title={t('staff.confirm')}
          busy={pending}
          disabled={overtaken}
          onPress={() => save({ status: UNDOINGS[undoing] })}
        />
      ) : (
        <Button
          writes
          title={winner ? t('staff.recordWin', { name: fullName(winner) }) : t('staff.record')}
          busy={pending}
          disabled={!winner || overtaken}
          onPress={() => save({ status: 'finished', winnerId, resultType })}
        />
      )}
    </>
  );
  if (undoing)
    return (
      <Sheet visible title={`${title}. ${t(`staff.${undoing}`)}?`} onClose={close} footer={footer}>
        <Text>{t(`staff.${undoing}Text`)}</Text>
        <Button
          variant="secondary"
          title={t('common.back')}
          disabled={pending}
          onPress={() => setUndoing(undefined)}
        />
      </Sheet>
    );
  return (
    <Sheet visible title={title} onClose={close} footer={footer}>
      <Caption>{t('staff.winner')}</Caption>
      <View role="radiogroup" aria-label={t('staff.winner')}>
        <RowGroup>
          {(['red', 'blue'] as const).map((corner) => (
            <ChoiceRow
              key={corner}
              title={fullName(bout[corner])}
              subtitle={dotted(t(`boxing.corner.${corner}`), bout[corner].club.name)}
              leading={<Avatar person={bout[corner]} tone={corner} />}
              checked={winnerId === bout[corner].id}
              disabled={pending}
              onPress={() => setWinnerId(bout[corner].id)}
            />
          ))}
        </RowGroup>
      </View>
      <Caption>{t('staff.how')}</Caption>
      <Chips
        wrap
        label={t('staff.how')}
        options={RESULT_TYPES.map((value) => ({ value, title: t(`boxing.resultType.${value}`) }))}
        value={resultType}
        disabled={pending}
        onChange={setResultType}
      />
      {(['reopen', 'cancel'] as const).map(
        (act) =>
          bout.status !== UNDOINGS[act] && (
            <Button
              key={act}
              small
              variant={act === 'cancel' ? 'danger' : 'secondary'}
              title={t(`staff.${act}`)}
              disabled={pending}
              onPress={() => setUndoing(act)}
            />
          ),
      )}
    </Sheet>
  );
}
