import type { Language, ThemeChoice } from '@boxing/core/vocabulary';
import { getLocales } from 'expo-localization';
import { createStored } from './stored';

interface Choices {
  lang: Language;
  theme: ThemeChoice;
}

interface Preferences extends Choices {
  /** What was chosen on this device and has not reached the account yet. */
  unsent: Partial<Choices> | null;
}

export const usePreferences = createStored<Preferences>('preferences', {
  lang: getLocales()[0].languageCode === 'kk' ? 'kk' : 'ru',
  theme: 'system',
  unsent: null,
});

export function useLanguage(): Language {
  return usePreferences((preferences) => preferences.lang);
}

export function choosePreference(choice: Partial<Choices>): void {
  usePreferences.setState(({ unsent }) => ({ ...choice, unsent: { ...unsent, ...choice } }));
}
