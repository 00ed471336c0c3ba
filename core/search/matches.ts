import type { Directory } from './directory';
import type { Entry } from './entry';
import type { Span } from './postings';
import type { Word } from './words';

export interface Scope {
  all: Directory;
  /** Those of `all` who are in a running tournament. */
  running: Directory;
  runningIds: ReadonlySet<string>;
}

export interface Matches {
  /** Best first; at least as many as were asked for, if there are so many. */
  best: Entry[];
  total: number;
}

const sizeOf = ({ from, to }: Span): number => to - from;

function startsAny(words: Word[], typed: Word, form: keyof Word): boolean {
  return words.some((word) => word[form].startsWith(typed[form]));
}

/** Each typed word starts a word of the name, and one of them a word of the surname. */
function isMatch(entry: Entry, typed: Word[]): boolean {
  return (
    typed.every((word) => startsAny(entry.words, word, 'folded')) &&
    typed.some((word) => startsAny(entry.surnameWords, word, 'folded'))
  );
}

/** Lower is better: a whole surname counts most, then the exact spelling, then a running tournament. */
function rankOf(entry: Entry, typed: Word[], { runningIds }: Scope): number {
  const whole = entry.surnameWords.every((word) => typed.some(({ folded }) => folded === word.folded));
  const exact = typed.every((word) => startsAny(entry.words, word, 'spelt'));
  return (whole ? 0 : 4) + (exact ? 0 : 2) + (runningIds.has(entry.id) ? 0 : 1);
}

/** Reads the lists in the order of `rankOf` and stops when it has enough, so a crowd of matches costs nothing. */
function matchOneWord(scope: Scope, word: Word, wanted: number): Matches {
  const countIn = (name: 'folded' | 'repeats'): number =>
    sizeOf(scope.all.list(name).startingWith(word.folded));
  const total = countIn('folded') - countIn('repeats');
  const enough = Math.min(wanted, total);
  const best = new Set<Entry>();
  for (const extent of ['equalTo', 'startingWith'] as const) {
    for (const form of ['spelt', 'folded'] as const) {
      for (const directory of [scope.running, scope.all]) {
        if (best.size >= enough) return { best: [...best], total };
        const list = directory.list(form);
        const span = list[extent](word[form]);
        // Boxers already taken come up again, so one stretch of `enough` may not be enough.
        for (; span.from < span.to && best.size < enough; span.from += enough) {
          for (const entry of list.entries(span, enough)) best.add(entry);
        }
      }
    }
  }
  return { best: [...best], total };
}

/** Every match has the rarest typed word somewhere in the name, so only those boxers are read. */
function matchSeveralWords(scope: Scope, typed: Word[]): Matches {
  const lists = [scope.all.list('folded'), scope.all.list('firstNames')];
  const crowdOf = (word: Word): number =>
    lists.reduce((sum, list) => sum + sizeOf(list.startingWith(word.folded)), 0);
  const rarest = typed.reduce((a, b) => (crowdOf(b) < crowdOf(a) ? b : a));
  const found = lists.flatMap((list) =>
    list.entries(list.startingWith(rarest.folded)).filter((entry) => isMatch(entry, typed)),
  );
  const best = [...new Set(found)]
    .map((entry) => ({ entry, rank: rankOf(entry, typed, scope) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ entry }) => entry);
  return { best, total: best.length };
}

export function findMatches(scope: Scope, typed: Word[], wanted: number): Matches {
  return typed.length === 1 ? matchOneWord(scope, typed[0]!, wanted) : matchSeveralWords(scope, typed);
}
