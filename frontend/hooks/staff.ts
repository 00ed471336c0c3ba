import { Refusal } from '@boxing/core/refusal';
import type { BoutPatch } from '@boxing/core/schemas/organizer';
import type { Bout } from '@boxing/core/schemas/public';
import type { Translate } from '@boxing/core/texts/translator';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { failureText } from '../services/failureText';
import { http, NoAnswer } from '../services/http';
import { keys } from '../services/keys';
import { queryClient } from '../services/queryClient';
import { showToast } from '../store/toast';
import { useWrite, type Write } from './useWrite';

/** A write lasts until the board shows it, with or without a stream. A failed one may mean that the board is behind. */
async function shownOnBoard(tournamentId: string, write: Promise<unknown>): Promise<void> {
  const reread = (): Promise<unknown> =>
    Promise.all(
      [keys.schedule(tournamentId), keys.tournament(tournamentId)].map((queryKey) =>
        queryClient.invalidateQueries({ queryKey }),
      ),
    );
  await write.then(reread, (error: unknown) => {
    void reread();
    throw error;
  });
}

/** It is refused if the bout is no longer the one that was on the screen. */
export function changeBout({ id, tournamentId, version }: Bout, patch: BoutPatch): Promise<void> {
  return shownOnBoard(tournamentId, http.patch(`/organizer/bouts/${id}`, { ...patch, ifVersion: version }));
}

export function setBreak(tournamentId: string, ring: number, until: string | null): Promise<void> {
  const path = `/organizer/tournaments/${encodeURIComponent(tournamentId)}/rings/${ring}/break`;
  return shownOnBoard(tournamentId, http.put(path, { until }));
}

function problemText(t: Translate, error: Error): string {
  if (error instanceof NoAnswer) return t('staff.unanswered');
  const number = error instanceof Refusal ? error.body.boutNumber : undefined;
  return typeof number === 'number' ? t('staff.reopenFirst', { number }) : failureText(t, error);
}

function showProblem(t: Translate, subject: string, error: Error): true {
  showToast({ text: `${subject}. ${problemText(t, error)}`, tone: 'error' });
  return true;
}

/** A write that one tap makes. `subject` names the pair or the ring in what is said of it. */
export function useTapWrite<Input>(subject: string, send: (input: Input) => Promise<void>): Write<Input> {
  const { t } = useTranslation();
  return useWrite(send, { onError: (error) => showProblem(t, subject, error) });
}

interface SheetWrite<Input> {
  save: (input: Input) => void;
  pending: boolean;
  problem: string | undefined;
  close: () => void;
}

/** A write from a sheet, which closes once it is saved. Closing sooner cannot take it back, so toasts then tell its fate. */
export function useSheetWrite<Input>(
  subject: string,
  send: (input: Input) => Promise<void>,
  onClose: () => void,
): SheetWrite<Input> {
  const { t } = useTranslation();
  const open = useRef(false);
  useEffect(() => {
    open.current = true;
    return () => void (open.current = false);
  }, []);
  const { run, pending, error } = useWrite(send, {
    onSuccess: () => (open.current ? onClose() : showToast({ text: t('staff.saved', { subject }) })),
    onError: (failure) => open.current || showProblem(t, subject, failure),
  });
  return {
    save: (input) => void run(input),
    pending,
    problem: error ? problemText(t, error) : undefined,
    close() {
      if (pending) showToast({ text: t('staff.saving', { subject }), tone: 'amber' });
      onClose();
    },
  };
}
