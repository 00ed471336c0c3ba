import type { Bout } from '@boxing/core/schemas/public';
import type { Translate } from '@boxing/core/texts/translator';
import { stageName } from '@boxing/core/wording/boxing';
import { capitalized } from '@boxing/core/wording/phrases';

/** "Пара №47" */
export function boutTitle(t: Translate, { number, stage }: Bout): string {
  return capitalized(number === null ? stageName(t, stage) : t('boxing.boutNumber', { number }));
}

export function surnamesOf({ red, blue }: Bout): string {
  return `${red.surname} — ${blue.surname}`;
}
