import type { Word } from './words';

export interface Named {
  id: string;
  surname: string;
  name: string;
}

/** A boxer's name, taken apart once for searching. */
export interface Entry extends Named {
  surnameWords: Word[];
  /** The surname's words, then the first name's. */
  words: Word[];
  /** Sorts alphabetically, and the same way in every process. */
  order: string;
}

export function toEntry({ id, surname, name }: Named, wordsOf: (text: string) => Word[]): Entry {
  const surnameWords = wordsOf(surname);
  const words = surnameWords.concat(wordsOf(name));
  return {
    id,
    surname,
    name,
    surnameWords,
    words,
    order: [...words.map((word) => word.folded), id].join(' '),
  };
}

export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}
