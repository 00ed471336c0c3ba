import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { failureText } from '../services/failureText';
import { NoAnswer, refusalCode } from '../services/http';
import { keys } from '../services/keys';
import { queryClient } from '../services/queryClient';
import { useConnection } from '../store/connection';
import { showToast } from '../store/toast';

interface WriteOptions<Input, Output> {
  onSuccess?: (output: Output, input: Input) => unknown;
  /** Return true when the screen shows this failure itself; otherwise a toast does. */
  onError?: (error: Error, input: Input) => boolean | void;
  /** Writes with the same name are sent one after another. */
  queue?: string;
}

export interface Write<Input> {
  /** Gives whether it was saved, and never rejects. */
  run: (input: Input) => Promise<boolean>;
  pending: boolean;
  error: Error | null;
}

/** A change on the server. While offline it sends nothing and says so, and no failure passes unseen. */
export function useWrite<Input = void, Output = unknown>(
  send: (input: Input) => Promise<Output>,
  { onSuccess, onError, queue }: WriteOptions<Input, Output> = {},
): Write<Input> {
  const { t } = useTranslation();
  const { mutateAsync, isPending, error } = useMutation<Output, Error, Input>({
    ...(queue && { mutationKey: [queue], scope: { id: queue } }),
    mutationFn: (input) =>
      useConnection.getState().offline ? Promise.reject(new NoAnswer(false)) : send(input),
    onSuccess: (output, input) => onSuccess?.(output, input),
    onError(failure, input) {
      // The account's new state is what brings up the wait for approval.
      if (refusalCode(failure) === 'coach_not_approved')
        void queryClient.invalidateQueries({ queryKey: keys.me });
      if (onError?.(failure, input) !== true) showToast({ text: failureText(t, failure), tone: 'error' });
    },
  });
  return {
    run: (input) =>
      mutateAsync(input).then(
        () => true,
        () => false,
      ),
    pending: isPending,
    error,
  };
}
