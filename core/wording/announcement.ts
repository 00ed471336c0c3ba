import type { Bout, Corner } from '../schemas/public';
import { fold } from '../search/words';
import { translator } from '../texts/translator';
import type { Language } from '../vocabulary';
import { fullName } from './boxing';

/** A Russian voice skips or spells out the Kazakh letters, so it is given the nearest ones of its own. */
function inRussianLetters(name: string): string {
  return name.replace(/[әғқңөұүһі]/gi, (letter) =>
    letter === letter.toLowerCase() ? fold(letter) : fold(letter).toUpperCase(),
  );
}

/** What the board's voice says when a bout is called. */
export function announcement(language: Language, { ring, red, blue }: Bout): string {
  const spoken = (boxer: Corner): string =>
    language === 'ru' ? inRussianLetters(fullName(boxer)) : fullName(boxer);
  return translator(language)('board.announcement', { ring, red: spoken(red), blue: spoken(blue) });
}
