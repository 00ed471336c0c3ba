import { createInstance, type i18n, type TFunction } from 'i18next';
import type { Language } from '../vocabulary';
import { kk } from './kk/index';
import { ru } from './ru/index';

export type Translate = TFunction;

/** Values are inserted as they are: whatever renders a text escapes it for its own medium. */
export function createTexts(language: Language): i18n {
  const texts = createInstance();
  void texts.init({
    lng: language,
    resources: { ru: { translation: ru }, kk: { translation: kk } },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  return texts;
}

let shared: i18n | undefined;

export function translator(language: Language): Translate {
  shared ??= createTexts(language);
  return shared.getFixedT(language);
}
