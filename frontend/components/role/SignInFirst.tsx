import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStack } from '../../app/routes';
import { useSignedIn } from '../../store/account';
import { EmptyNote, Skeleton } from '../kit';

/** Stands in for a page that needs the account: a guest may reach one by a link. */
export function SignInFirst(): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  if (useSignedIn()) return <Skeleton />;
  const action = { title: t('account.signIn'), onPress: () => stack.push('SignIn') };
  return <EmptyNote icon="login" title={t('errors.code.unauthorized')} action={action} />;
}
