import type { Surroundings } from './surroundings';

/** Matches the browser's scroll bars and the page's language, which a screen reader speaks in, to the app's. */
export function matchSurroundings({ page, dark, lang }: Surroundings): void {
  const root = document.documentElement;
  root.lang = lang;
  root.style.colorScheme = dark ? 'dark' : 'light';
  root.style.backgroundColor = page;
}
