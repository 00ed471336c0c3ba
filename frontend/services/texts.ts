import { createTexts } from '@boxing/core/texts/translator';
import { setI18n } from 'react-i18next';
import { usePreferences } from '../store/preferences';

/** Components use `useTranslation`. Other code uses `texts.t`. */
export const texts = createTexts(usePreferences.getState().lang);

setI18n(texts);
usePreferences.subscribe(({ lang }) => {
  if (lang !== texts.language) void texts.changeLanguage(lang);
});
