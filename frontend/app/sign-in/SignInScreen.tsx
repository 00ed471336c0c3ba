import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageScreen } from '../../components/kit';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  return <PageScreen title={t('account.signIn')} />;
}
