import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../components/kit';

export function FollowingScreen(): ReactNode {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.Following')} />;
}
