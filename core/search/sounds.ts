import { unmix } from './alphabets';
import { fold } from './words';

/** One character per sound. Beside the Latin letters: S is ш, C is ч, c is ц, j is ж, h is х and y is ы. */
export const SOUNDS = 'abcdefghijklmnoprstuvyzCS';

/** Accents that change the sound, in the Kazakh, Turkish and Slavic Latin alphabets. */
const ACCENTED: Record<string, string> = {
  ş: 'sh',
  ș: 'sh',
  š: 'sh',
  ç: 'ch',
  č: 'ch',
  ć: 'ch',
  ž: 'zh',
  ý: 'u',
};

// prettier-ignore
const SOUND_OF: Record<string, string> = {
  а: 'a', б: 'b', в: 'v', г: 'g', д: 'd', е: 'e', ж: 'j', з: 'z', и: 'i', к: 'k', л: 'l', м: 'm', н: 'n', о: 'o',
  п: 'p', р: 'r', с: 's', т: 't', у: 'u', ф: 'f', х: 'h', ц: 'c', ч: 'C', ш: 'S', щ: 'S', ы: 'y', э: 'e',
  ю: 'iu', я: 'ia',
  shch: 'S', sch: 'S', tch: 'C', sh: 'S', ch: 'C', zh: 'j', kh: 'h', gh: 'g', ph: 'f', ck: 'k',
  q: 'k', w: 'v', x: 'h', ə: 'a', ŋ: 'n',
};
const SPELLING = new RegExp(`${Object.keys(SOUND_OF).join('|')}|[a-z]`, 'g');

/** Applied in order to both alphabets, so that the usual ways to write one sound meet. */
const MERGERS: [RegExp, string][] = [
  [/dj/g, 'j'],
  [/t[sc]/g, 'c'],
  [/y(?=[aeiou])/g, 'i'],
  [/([aeiou])y/g, '$1i'],
  [/(^|[aeou])i+e/g, '$1e'],
  [/(.)\1+/g, '$1'],
];

/** How a lower-case word sounds, whichever alphabet it is in. Whatever is not a letter is silent. */
export function soundsOf(spelt: string): string {
  const plain = fold(
    unmix(spelt)
      .replace(/[şșšçčćžý]/g, (letter) => ACCENTED[letter] ?? letter)
      .replace(/([aei])x(?=[aeiou]|$)/g, '$1ks'),
  );
  const sounds = (plain.match(SPELLING) ?? []).map((spelling) => SOUND_OF[spelling] ?? spelling).join('');
  return MERGERS.reduce((merged, [pattern, sound]) => merged.replace(pattern, sound), sounds);
}
