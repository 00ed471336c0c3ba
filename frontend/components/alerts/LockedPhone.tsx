import { usesMessenger } from '@boxing/core/following/reminders';
import type { Me } from '@boxing/core/schemas/account';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { pushChannel } from '../../services/push/channel';
import { usePermissionRefused } from '../../services/push/permission';
import { ListRow, RowGroup, SwitchRow } from '../kit';

interface LockedPhoneProps {
  me: Me;
  disabled: boolean;
  onMessenger: (on: boolean) => void;
}

/** Says plainly what will reach this phone when it is locked, beside the switches that change it. */
export function LockedPhone({ me, disabled, onMessenger }: LockedPhoneProps): ReactNode {
  const { t } = useTranslation();
  const { reminders } = pushChannel;
  const reminds = !usePermissionRefused() && reminders !== undefined && me.alertTypes.includes('ring');
  const route = usesMessenger(me) ? 'messenger' : reminds ? 'reminder' : 'nothing';
  const offer = route !== 'messenger' && me.messengerAvailable ? ` ${t('push.locked.offerMessenger')}` : '';
  const openExactAlarmSettings = route === 'reminder' && reminders?.openExactAlarmSettings;
  return (
    <RowGroup>
      <ListRow
        icon="lock-clock"
        tone={route === 'nothing' ? 'amber' : 'green'}
        title={t('push.locked.title')}
        subtitle={t(`push.locked.${route}`) + offer}
      />
      {me.messengerAvailable && (
        <SwitchRow
          icon="chat"
          title={t('push.messenger')}
          subtitle={t('push.messengerHint')}
          value={me.messengerAlerts}
          disabled={disabled}
          onChange={onMessenger}
        />
      )}
      {openExactAlarmSettings && (
        <ListRow
          icon="alarm"
          title={t('push.exactAlarms')}
          subtitle={t('push.exactAlarmsHint')}
          onPress={() => void openExactAlarmSettings()}
        />
      )}
    </RowGroup>
  );
}
