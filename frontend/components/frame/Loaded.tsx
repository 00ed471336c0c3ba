import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigationRef } from '../../app/routes';
import { failureText } from '../../services/failureText';
import { checkConnection, NoAnswer, refusalCode } from '../../services/http';
import { useOffline } from '../../store/connection';
import { Banner, EmptyNote, Skeleton } from '../kit';

interface FailureProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Why there is nothing to show, and what to do about it. */
export function Failure({ error, onRetry }: FailureProps): ReactNode {
  const { t } = useTranslation();
  const text = failureText(t, error);
  const retry = { title: t('common.retry'), onPress: () => void Promise.all([checkConnection(), onRetry()]) };
  switch (refusalCode(error)) {
    case 'unauthorized': {
      const action = { title: t('account.signIn'), onPress: () => navigationRef.navigate('SignIn') };
      return <EmptyNote icon="login" title={text} action={action} />;
    }
    case 'coach_not_approved':
      return (
        <EmptyNote
          icon="hourglass-top"
          tone="amber"
          title={t('errors.awaitingApproval')}
          text={text}
          action={retry}
        />
      );
    case 'forbidden':
      return <EmptyNote icon="lock" tone="neutral" title={text} />;
    case 'not_found':
      return <EmptyNote icon="search-off" tone="neutral" title={text} text={t('errors.notFoundHint')} />;
  }
  if (error instanceof NoAnswer && !error.timedOut) {
    return (
      <EmptyNote icon="cloud-off" tone="amber" title={text} text={t('errors.notSaved')} action={retry} />
    );
  }
  return (
    <EmptyNote icon="error-outline" tone="error" title={t('errors.loadFailed')} text={text} action={retry} />
  );
}

interface LoadedProps<T> {
  query: Pick<UseQueryResult<T>, 'data' | 'error' | 'isFetching'> & { refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: T) => ReactNode;
}

/** A query's skeleton, failure or data. Old data stays on screen; the screen itself shows the offline banner. */
export function Loaded<T>({ query, skeleton = <Skeleton />, children }: LoadedProps<T>): ReactNode {
  const { t } = useTranslation();
  const offline = useOffline();
  const { data, error, isFetching, refetch } = query;
  if (data === undefined)
    return error && !isFetching ? <Failure error={error} onRetry={refetch} /> : skeleton;
  const explained = offline || (error instanceof NoAnswer && !error.timedOut);
  return (
    <>
      {error && !explained && (
        <Banner
          icon="history"
          text={t('errors.refreshFailed')}
          action={{ title: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
      {children(data)}
    </>
  );
}
