import { QUERY_LENGTH } from '../vocabulary';

/** A word of a name or a query: in lower case as it is spelt, and with the forgiven differences folded away. */
export interface Word {
  spelt: string;
  folded: string;
}

/** Letters that Unicode does not take apart into a plain letter and an accent. */
const PLAIN: Record<string, string> = {
  ...{ ә: 'а', ғ: 'г', қ: 'к', ң: 'н', ө: 'о', ұ: 'у', ү: 'у', һ: 'х', і: 'и' },
  ...{ ı: 'i', ł: 'l', ø: 'o', đ: 'd', ß: 'ss', æ: 'ae', œ: 'oe' },
};
const HAS_PLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');
const ACCENTS = /[\u0300-\u036f]/g;
/** Apostrophes, and the invisible characters that come along with pasted text. */
const SILENT = /['`´ʻʼ‘’\u00ad\u200b-\u200f\u202a-\u202e\u2060]/g;

export const WORD = /[^\s.,\u2010-\u2015\u2212-]+/g;

export function fold(text: string): string {
  return text
    .toLowerCase()
    .replace(SILENT, '')
    .normalize('NFD')
    .replace(ACCENTS, '')
    .replace(HAS_PLAIN, (letter) => PLAIN[letter] ?? letter);
}

export function wordsOf(text: string): Word[] {
  const spellings = text.toLowerCase().replace(SILENT, '').normalize('NFC').match(WORD) ?? [];
  return [...new Set(spellings)]
    .map((spelt) => ({ spelt, folded: fold(spelt) }))
    .filter((word) => word.folded);
}

export function isSearchable(query: string): boolean {
  if (query.length > QUERY_LENGTH.max) return false;
  return [...(fold(query).match(WORD) ?? []).join('')].length >= QUERY_LENGTH.min;
}
