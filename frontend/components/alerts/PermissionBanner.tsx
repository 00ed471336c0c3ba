import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { pushChannel } from '../../services/push/channel';
import { readPermission, usePermissionRefused } from '../../services/push/permission';
import { Banner } from '../kit';

export function PermissionBanner(): ReactNode {
  const { t } = useTranslation();
  if (!usePermissionRefused()) return null;
  const action = {
    title: t('push.enable'),
    onPress: () => void pushChannel.openSettings().then(readPermission),
  };
  return <Banner icon="notifications-off" text={t('push.denied')} action={action} />;
}
