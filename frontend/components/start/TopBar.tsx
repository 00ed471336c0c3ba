import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { choosePreference, useLanguage } from '../../store/preferences';
import { InboxBell } from '../inbox/InboxBell';
import { Button, Mark, Text } from '../kit';
import { useLook } from '../theme';

/** Names the other language in that language, for someone who cannot read this one. */
function LanguageSwitch(): ReactNode {
  const { t } = useTranslation();
  const lng = useLanguage() === 'ru' ? 'kk' : 'ru';
  return (
    <Button
      small
      variant="secondary"
      icon="language"
      title={t('common.ownLanguage.short', { lng })}
      accessibilityHint={t('common.ownLanguage.name', { lng })}
      onPress={() => choosePreference({ lang: lng })}
    />
  );
}

export function TopBar(): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  return (
    <View style={tw`flex-row items-center gap-2 pb-2.5 pt-4`}>
      <Mark size={40} />
      <Text
        role="heading"
        variant="h2"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={tw`ml-0.5 flex-1`}
      >
        {t('common.appName')}
      </Text>
      <LanguageSwitch />
      <InboxBell />
    </View>
  );
}
