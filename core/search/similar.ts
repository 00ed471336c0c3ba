import { oncePerKey } from '../once';
import { inOtherLayout } from './alphabets';
import { TYPO } from './costs';
import { Distance } from './distance';
import { compareText, type Entry } from './entry';
import type { Scope } from './matches';
import { soundsOf } from './sounds';
import type { Reach } from './soundTree';
import { wordsOf } from './words';

const MAX_SPELLINGS = 5;
/** A name that costs this much more than the best one is noise beside it. */
const MARGIN = 8;
const MAX_WORDS = 5;
/** Added for a guess about what went wrong: the other layout, or a space inside the surname. */
const GUESS = 2;
/** Added for a typed word that the boxer's name does not explain, such as a patronymic. */
const STRAY_WORD = 12;
const MAX_COST = 20;
/** A guess has to fit closely, and no worse than the plain reading, or nonsense would find names. */
const MAX_GUESS_COST = 8;

/** One way to understand the query: which sounds are the surname, and which are the rest of the name. */
interface Reading {
  surname: string;
  rest: string[];
  /** Added to the cost of whatever it finds. */
  doubt: number;
}

function readingsOf(query: string): Reading[] {
  return [query, inOtherLayout(query)].flatMap((text, isGuess) => {
    const words = wordsOf(text).map((word) => word.spelt);
    if (words.length > MAX_WORDS) return [];
    const sounds = words.map(soundsOf).filter(Boolean);
    const doubt = isGuess * GUESS;
    const readings = sounds.map((surname, place) => ({
      surname,
      rest: sounds.filter((_, other) => other !== place),
      doubt,
    }));
    if (words.length > 1)
      readings.push({ surname: soundsOf(words.join('')), rest: [], doubt: doubt + GUESS });
    return readings.filter(({ surname }) => surname.length >= 2);
  });
}

/** The longer the word, the more may be wrong with it before it could be anything. */
function reachOf({ surname: { length }, rest, doubt }: Reading, ceiling: number): Reach {
  const mayBeUnfinished = length >= 4 || (rest.length === 0 && doubt === 0);
  const startBudget = length >= 7 ? TYPO : Math.max(1, length - 2);
  return {
    budget: Math.min(length >= 4 ? Math.max(TYPO, length + 6) : TYPO / 2 + 1, ceiling - doubt),
    // With a first name to go by, the surname that sounds best need not be the boxer's.
    margin: rest.length > 0 ? STRAY_WORD : MARGIN,
    startBudget: mayBeUnfinished ? startBudget : -1,
  };
}

/** Prices a boxer's name against the typed words that are not the surname. */
function restCost({ rest }: Reading): (entry: Entry) => number {
  const pricers = rest.map((sounds) => {
    const distance = new Distance(sounds);
    return oncePerKey((spelt: string) => {
      const cost = distance.toStartOf(soundsOf(spelt));
      return cost < 2 * sounds.length ? cost : STRAY_WORD;
    });
  });
  return (entry) =>
    pricers.reduce(
      (sum, price) => sum + Math.min(STRAY_WORD, ...entry.words.map(({ spelt }) => price(spelt))),
      0,
    );
}

interface Candidate {
  entry: Entry;
  spelling: string;
  cost: number;
  /** 0 in a running tournament, otherwise 1. */
  idle: number;
}

/** Shorter first; then backwards, since Kazakh letters sort last and are the ones that people fail to type. */
function compareSpellings(a: string, b: string): number {
  return a.length - b.length || compareText(b, a);
}

/** Every boxer within the margin of the best one. Those of one spelling come in alphabetical order. */
function candidatesFor({ all, runningIds }: Scope, query: string): Candidate[] {
  const candidates: Candidate[] = [];
  let best = MAX_COST;
  for (const reading of readingsOf(query)) {
    const { surname, doubt } = reading;
    const most = doubt > 0 ? Math.min(MAX_GUESS_COST, best) : Math.min(MAX_COST, best + MARGIN);
    if (most < doubt) continue;
    const priceRest = restCost(reading);
    const near = [...all.sounds().near(surname, reachOf(reading, most))].sort((a, b) => a[1] - b[1]);
    for (const [spelling, surnameCost] of near) {
      if (surnameCost + doubt > best + MARGIN) break;
      for (const entry of all.bearersOf(spelling)) {
        const cost = surnameCost + doubt + priceRest(entry);
        if (cost > most) continue;
        best = Math.min(best, cost);
        candidates.push({ entry, spelling, cost, idle: runningIds.has(entry.id) ? 0 : 1 });
      }
    }
  }
  return candidates.filter(({ cost }) => cost <= best + MARGIN);
}

/** Boxers of the few surnames that sound most like the query, best first, leaving out those among `matches`. */
export function findSimilar(scope: Scope, query: string, matches: Entry[]): Entry[] {
  const ranked = candidatesFor(scope, query).sort(
    (a, b) => a.cost - b.cost || a.idle - b.idle || compareSpellings(a.spelling, b.spelling),
  );
  const shown = new Set(matches);
  const spellings = new Set<string>();
  const similar: Entry[] = [];
  for (const { entry, spelling } of ranked) {
    if (shown.has(entry) || (spellings.size === MAX_SPELLINGS && !spellings.has(spelling))) continue;
    shown.add(entry);
    spellings.add(spelling);
    similar.push(entry);
  }
  return similar;
}
