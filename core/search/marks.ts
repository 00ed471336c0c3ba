import { fold, WORD, wordsOf } from './words';

export interface Stretch {
  text: string;
  marked: boolean;
}

/** How many characters of `word` fold to its first `length` folded ones, with any accents that trail them. */
function unfoldedLength(word: string, length: number): number {
  let end = 1;
  while (fold(word.slice(0, end)).length < length) end++;
  while (/[\u0300-\u036f]/.test(word.charAt(end))) end++;
  return end;
}

/** Cuts a name into stretches that join back into it exactly; the beginnings that the query matched are marked. */
export function markMatches(name: string, query: string): Stretch[] {
  const typed = wordsOf(query).map((word) => word.folded);
  const stretches: Stretch[] = [];
  let done = 0;
  for (const { 0: word, index } of name.matchAll(WORD)) {
    const folded = fold(word);
    const longest = Math.max(
      0,
      ...typed.filter((start) => folded.startsWith(start)).map((start) => start.length),
    );
    if (longest === 0) continue;
    const end = index + unfoldedLength(word, longest);
    stretches.push(
      { text: name.slice(done, index), marked: false },
      { text: name.slice(index, end), marked: true },
    );
    done = end;
  }
  stretches.push({ text: name.slice(done), marked: false });
  return stretches.filter((stretch) => stretch.text);
}
