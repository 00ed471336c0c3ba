import { breakEndOf } from '@boxing/core/ring/breaks';
import { clockOf, hallInstant, MINUTE, nextMinute } from '@boxing/core/time';
import { capitalized } from '@boxing/core/wording/phrases';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { setBreak, useSheetWrite } from '../../hooks/staff';
import { useServerNow } from '../../hooks/useServerNow';
import { Button, Chips, FieldError, Sheet, TextField } from '../kit';

const USUAL_MINUTES = [10, 15, 30, 60];

interface BreakProps {
  tournamentId: string;
  ring: number;
  utcOffset: string;
  /** The end of the break that is on. */
  until: string | undefined;
}

function BreakSheet({
  tournamentId,
  ring,
  utcOffset,
  until,
  onClose,
}: BreakProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const [typed, setTyped] = useState(until ? clockOf(until) : '');
  const [tried, setTried] = useState(false);
  const title = t('staff.break');
  const { save, pending, problem, close } = useSheetWrite(
    title,
    (end: string | null) => setBreak(tournamentId, ring, end),
    onClose,
  );
  const end = breakEndOf(typed, now, utcOffset);
  const submit = (): void => (end ? save(end) : setTried(true));
  const options = USUAL_MINUTES.map((minutes) => ({
    value: clockOf(hallInstant(nextMinute(now + minutes * MINUTE), utcOffset)),
    title: t('boxing.minutes', { minutes }),
  }));
  const footer = (
    <>
      <FieldError text={problem} />
      <Button writes title={t('staff.announceBreak')} busy={pending} onPress={submit} />
      {until && (
        <Button
          writes
          variant="secondary"
          title={t('staff.endBreak')}
          disabled={pending}
          onPress={() => save(null)}
        />
      )}
    </>
  );
  return (
    <Sheet visible title={title} onClose={close} footer={footer}>
      <Chips wrap label={title} options={options} value={typed} onChange={setTyped} />
      <TextField
        label={t('staff.breakUntil')}
        hint={t('staff.breakHint')}
        error={tried && !end ? t('errors.field.break') : undefined}
        inputMode="numeric"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}

export function BreakControl(props: BreakProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { until } = props;
  return (
    <>
      <Button
        small
        writes
        variant={until ? 'tinted' : 'secondary'}
        icon="pause-circle-outline"
        title={until ? capitalized(t('following.breakUntil', { time: clockOf(until) })) : t('staff.break')}
        onPress={() => setOpen(true)}
      />
      {open && <BreakSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
