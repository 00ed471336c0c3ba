function pairUp(from: string, to: string): Map<string, string> {
  return new Map([...from].map((letter, place) => [letter, to.charAt(place)]));
}

function convert(text: string, letters: Map<string, string>): string {
  return [...text].map((letter) => letters.get(letter) ?? letter).join('');
}

const CYRILLIC = /[\u0400-\u04ff]/g;
const LATIN = /[a-zə]/g;

/** Letters that look the same in at least one case. */
const LATIN_TWINS = 'abcehikmoptxyə';
const CYRILLIC_TWINS = 'авсенікмортхуә';
const TWIN_IN_CYRILLIC = pairUp(LATIN_TWINS, CYRILLIC_TWINS);
const TWIN_IN_LATIN = pairUp(CYRILLIC_TWINS, LATIN_TWINS);

/** The Kazakh layout is the Russian one with its own letters on the row of digits. */
const LATIN_KEYS = 'qwertyuiop[]asdfghjkl;\'zxcvbnm,.`2345890-={}:"<>~@#$%*()_+';
const CYRILLIC_KEYS = 'йцукенгшщзхъфывапролджэячсмитьбюёәіңғүұқөһхъжэбюёәіңғүұқөһ';
const KEY_IN_CYRILLIC = pairUp(LATIN_KEYS, CYRILLIC_KEYS);
const KEY_IN_LATIN = pairUp(CYRILLIC_KEYS.slice(0, 33), LATIN_KEYS);

/** Puts stray look-alike letters of a lower-case word back into the alphabet of the rest. */
export function unmix(word: string): string {
  const cyrillic = word.match(CYRILLIC) ?? [];
  const latin = word.match(LATIN) ?? [];
  const [strays, twins] =
    latin.length <= cyrillic.length ? [latin, TWIN_IN_CYRILLIC] : [cyrillic, TWIN_IN_LATIN];
  return strays.length > 0 && strays.every((letter) => twins.has(letter)) ? convert(word, twins) : word;
}

/** What the same keys give in the other layout, or nothing for a text with no letters to tell the layout by. */
export function inOtherLayout(text: string): string {
  const lower = text.toLowerCase();
  if (lower.match(CYRILLIC)) return convert(lower, KEY_IN_LATIN);
  return lower.match(LATIN) ? convert(lower, KEY_IN_CYRILLIC) : '';
}
