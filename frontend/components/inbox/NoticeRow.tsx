import type { Notice } from '@boxing/core/schemas/account';
import { DEFAULT_UTC_OFFSET } from '@boxing/core/vocabulary';
import { momentText } from '@boxing/core/wording/standing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openAlert, targetOf } from '../../services/push/openAlert';
import { ALERT_ICONS } from '../alerts/alertIcons';
import { Card, IconTile, Pill, Text } from '../kit';
import { useLook } from '../theme';

export function NoticeRow({ notice, now }: { notice: Notice; now: number }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const { type, text, read, sentAt } = notice;
  const utcOffset = /[+-]\d\d:\d\d$/.exec(sentAt)?.[0] ?? DEFAULT_UTC_OFFSET;
  return (
    <Card onPress={() => openAlert(targetOf(notice))} style={tw.style('gap-2', !read && 'border-greenLine')}>
      <View style={tw`flex-row items-center gap-3`}>
        <IconTile name={ALERT_ICONS[type]} tone={read ? 'neutral' : 'green'} size={36} />
        <View style={tw`flex-1`}>
          <Text variant="label">{t(`push.types.${type}`)}</Text>
          <Text variant="tiny" color="quiet" tabular>
            {momentText(t, Date.parse(sentAt), { now, utcOffset })}
          </Text>
        </View>
        {!read && <Pill tone="solid" text={t('push.unread')} />}
      </View>
      <Text variant="small" color={read ? 'quiet' : 'text'}>
        {text}
      </Text>
    </Card>
  );
}
