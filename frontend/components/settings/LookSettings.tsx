import { LANGUAGES, THEMES } from '@boxing/core/vocabulary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { choosePreference, usePreferences } from '../../store/preferences';
import { Caption, Segments } from '../kit';

export function LookSettings(): ReactNode {
  const { t } = useTranslation();
  const chosen = usePreferences();
  return (
    <>
      <Caption>{t('account.language')}</Caption>
      <Segments
        radio
        label={t('account.language')}
        options={LANGUAGES.map((lng) => ({ value: lng, title: t('common.ownLanguage.name', { lng }) }))}
        value={chosen.lang}
        onChange={(lang) => choosePreference({ lang })}
      />
      <Caption>{t('account.theme')}</Caption>
      <Segments
        radio
        label={t('account.theme')}
        options={THEMES.map((theme) => ({ value: theme, title: t(`account.themes.${theme}`) }))}
        value={chosen.theme}
        onChange={(theme) => choosePreference({ theme })}
      />
    </>
  );
}
