import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageScreen } from '../../components/kit';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  return <PageScreen title={t('common.appName')} />;
}
