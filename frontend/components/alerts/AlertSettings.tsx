import type { Inbox } from '@boxing/core/schemas/account';
import { MINUTE } from '@boxing/core/time';
import { ALERT_TYPES, LEAD_MINUTES } from '@boxing/core/vocabulary';
import { durationText } from '@boxing/core/wording/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe, useSavePreferences } from '../../hooks/useMe';
import { useWrite } from '../../hooks/useWrite';
import { http } from '../../services/http';
import { storeInbox } from '../../services/push/openAlert';
import { useOffline } from '../../store/connection';
import { Button, Caption, Card, Chips, RowGroup, SwitchRow, Text } from '../kit';
import { useLook } from '../theme';
import { ALERT_ICONS } from './alertIcons';
import { LockedPhone } from './LockedPhone';
import { PermissionBanner } from './PermissionBanner';

const LEAD_CHOICES = [LEAD_MINUTES.min, 15, LEAD_MINUTES.default, 45, 60, LEAD_MINUTES.max];

export function AlertSettings(): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const me = useMe();
  const offline = useOffline();
  const save = useSavePreferences();
  const test = useWrite(() => http.post<Inbox>('/notifications/test'), { onSuccess: storeInbox });
  if (!me) return null;

  const leads = [...new Set([...LEAD_CHOICES, me.leadMinutes])].sort((a, b) => a - b);
  return (
    <>
      <Caption>{t('push.title')}</Caption>
      <PermissionBanner />
      <Card style={tw`gap-3`}>
        <Text variant="title">{t('push.lead')}</Text>
        <Chips
          wrap
          label={t('push.lead')}
          options={leads.map((value) => ({ value, title: durationText(t, value * MINUTE) }))}
          value={me.leadMinutes}
          disabled={offline}
          onChange={(leadMinutes) => save({ leadMinutes })}
        />
      </Card>
      <RowGroup>
        {ALERT_TYPES.map((type) => (
          <SwitchRow
            key={type}
            icon={ALERT_ICONS[type]}
            title={t(`push.types.${type}`)}
            subtitle={t(`push.typeHints.${type}`)}
            value={me.alertTypes.includes(type)}
            disabled={offline}
            onChange={(on) =>
              save({
                alertTypes: ALERT_TYPES.filter((each) => (each === type ? on : me.alertTypes.includes(each))),
              })
            }
          />
        ))}
      </RowGroup>
      <LockedPhone me={me} disabled={offline} onMessenger={(messengerAlerts) => save({ messengerAlerts })} />
      <Button
        writes
        variant="secondary"
        icon="notifications-active"
        title={t('push.test')}
        busy={test.pending}
        onPress={() => void test.run()}
      />
    </>
  );
}
