import { SOUNDS } from './sounds';

/** The cost of a slip of the finger. What Kazakh, Russian and passports usually write differently costs less. */
export const TYPO = 10;
const TRANSPOSITION = 8;
const FEMININE_ENDING = 2;

const SWAPS: [cost: number, pairs: string][] = [
  [1, 'iy'],
  [2, 'kh ou'],
  [3, 'uy iu ck cs'],
  [4, 'ei eo ae bp uv fv gh gk cC'],
  [5, 'ao ey ay dt sz sS CS mn fp'],
  [6, 'ai jz ij jS jC gj bv oy'],
  [7, 'au eu io'],
];
const GAPS: [cost: number, sounds: string][] = [
  [3, 'iy'],
  [6, 'aeouh'],
  [7, 'v'],
];

const SIZE = SOUNDS.length;
const swapCosts = new Uint8Array(SIZE * SIZE).map((_, cell) => (cell % (SIZE + 1) === 0 ? 0 : TYPO));
const gapCosts = new Uint8Array(SIZE).fill(TYPO);

export function encode(sounds: string): number[] {
  return [...sounds].map((sound) => SOUNDS.indexOf(sound));
}

for (const [cost, pairs] of SWAPS) {
  for (const pair of pairs.split(' ')) {
    const [a, b] = encode(pair) as [number, number];
    swapCosts[a * SIZE + b] = swapCosts[b * SIZE + a] = cost;
  }
}
for (const [cost, sounds] of GAPS) for (const sound of encode(sounds)) gapCosts[sound] = cost;

/** Stands for a way that has been ruled out. */
const FAR = 1000;

/**
 * A weighted edit distance from a typed word to stored words, which are fed in sound by sound. Row `depth` belongs to
 * the stored word's first `depth` sounds, so words that begin alike share their rows.
 */
export class Distance {
  private readonly typed: number[];
  private readonly skipCosts: number[];
  /** The most that may have been spent by each place in the typed word. */
  private readonly caps: number[];
  private readonly rows: number[][];
  private readonly path: number[] = [];

  /** `backwards` reads the typed word from its end; the half that is read first may cost `halfCap` at most. */
  constructor(sounds: string, { backwards = false, halfCap = FAR } = {}) {
    this.typed = encode(sounds);
    this.skipCosts = this.typed.map((sound) => gapCosts[sound]!);
    if (/[vn]a$/.test(sounds)) this.skipCosts[sounds.length - 1] = FEMININE_ENDING;
    if (backwards) for (const list of [this.typed, this.skipCosts]) list.reverse();
    // Surnames differ more in their heads than in their tails, so the tail's half is the longer one.
    const head = Math.floor(sounds.length * 0.4);
    const half = backwards ? sounds.length - head - 1 : head;
    this.caps = this.typed.map((_, place) => (place < half ? halfCap : FAR));
    this.caps.unshift(halfCap);
    const first = [0];
    this.skipCosts.forEach((skip, place) => {
      const cost = first[place]! + skip;
      first.push(cost > this.caps[place + 1]! ? FAR : cost);
    });
    this.rows = [first];
  }

  /** Sets the stored word's sound number `depth`, and gives the least that a word so begun can cost. */
  step(depth: number, sound: number): number {
    const { typed, skipCosts, caps, rows, path } = this;
    const above = rows[depth - 1]!;
    const row = (rows[depth] ??= above.slice());
    const previous = depth > 1 ? path[depth - 2]! : -1;
    const gap = gapCosts[sound]!;
    const swaps = sound * SIZE;
    path[depth - 1] = sound;
    let cost = (row[0] = above[0]! + gap > caps[0]! ? FAR : above[0]! + gap);
    let least = cost;
    for (let place = 0; place < typed.length; place++) {
      const heard = typed[place]!;
      const cap = caps[place + 1]!;
      cost = Math.min(
        cost + skipCosts[place]!,
        above[place]! + swapCosts[swaps + heard]!,
        above[place + 1]! + gap,
      );
      if (heard === previous && place > 0 && typed[place - 1] === sound) {
        cost = Math.min(cost, rows[depth - 2]![place - 1]! + TRANSPOSITION);
      }
      if (cost > cap) cost = FAR;
      if (cost < least) least = cost;
      row[place + 1] = cost;
      // The next sound may complete a transposition, which jumps over this row.
      if (heard === sound && place > 0 && above[place - 1]! + TRANSPOSITION <= cap) {
        least = Math.min(least, above[place - 1]! + TRANSPOSITION);
      }
    }
    return least;
  }

  /** The cost of the whole typed word against the stored word's first `depth` sounds. */
  at(depth: number): number {
    return this.rows[depth]![this.typed.length]!;
  }

  /** The cost of the typed word against the beginning of `sounds` that suits it best. */
  toStartOf(sounds: string): number {
    return encode(sounds).reduce((least, sound, place) => {
      this.step(place + 1, sound);
      return Math.min(least, this.at(place + 1));
    }, Infinity);
  }
}
