import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertSettings } from '../../components/alerts/AlertSettings';
import { TabScreen, Text } from '../../components/kit';
import { RoleCard } from '../../components/role/RoleCard';
import { AccountActions } from '../../components/settings/AccountActions';
import { AccountCard } from '../../components/settings/AccountCard';
import { LookSettings } from '../../components/settings/LookSettings';
import { useSignedIn } from '../../store/account';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const signedIn = useSignedIn();
  return (
    <TabScreen title={t('common.tabs.Settings')} subtitle={t('account.settingsHint')}>
      <AccountCard />
      <RoleCard />
      <LookSettings />
      <AlertSettings />
      {signedIn && <AccountActions />}
      <Text variant="tiny" color="quiet" center>
        {t('account.version', { version: Constants.expoConfig?.version })}
      </Text>
    </TabScreen>
  );
}
