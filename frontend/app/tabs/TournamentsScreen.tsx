import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DemoBanner } from '../../components/demo/DemoBanner';
import { NextBoutCallout } from '../../components/following/NextBoutCallout';
import { InboxBell } from '../../components/inbox/InboxBell';
import { TabScreen } from '../../components/kit';
import { MyBoutCard } from '../../components/role/MyBoutCard';

export function TournamentsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.appName')} right={<InboxBell />}>
      <MyBoutCard />
      <NextBoutCallout />
      <DemoBanner />
    </TabScreen>
  );
}
