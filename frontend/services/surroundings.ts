import type { Language } from '@boxing/core/vocabulary';
import { setBackgroundColorAsync } from 'expo-system-ui';

export interface Surroundings {
  page: string;
  dark: boolean;
  lang: Language;
}

/** Matches what lies behind the app, and shows when it rotates, to the theme. */
export function matchSurroundings({ page }: Surroundings): void {
  void setBackgroundColorAsync(page);
}
