import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageScreen } from '../../components/kit';

export function BoxerScreen(): ReactNode {
  const { t } = useTranslation();
  return <PageScreen title={t('common.appName')} />;
}
