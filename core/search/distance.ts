import {
  encode,
  FEMININE_ENDING,
  gapCosts,
  GAPS_WITHIN,
  SIZE,
  swapCosts,
  SWAPS_WITHIN,
  TRANSPOSITION,
  TYPO,
} from './costs';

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

  /** Sets the stored word's sound number `depth`. */
  step(depth: number, sound: number): void {
    const { typed, skipCosts, caps, rows, path } = this;
    const above = rows[depth - 1]!;
    const row = (rows[depth] ??= above.slice());
    const previous = depth > 1 ? path[depth - 2]! : -1;
    const gap = gapCosts[sound]!;
    const swaps = sound * SIZE;
    path[depth - 1] = sound;
    let cost = (row[0] = above[0]! + gap > caps[0]! ? FAR : above[0]! + gap);
    for (let place = 0; place < typed.length; place++) {
      const heard = typed[place]!;
      cost = Math.min(
        cost + skipCosts[place]!,
        above[place]! + swapCosts[swaps + heard]!,
        above[place + 1]! + gap,
      );
      if (heard === previous && place > 0 && typed[place - 1] === sound) {
        cost = Math.min(cost, rows[depth - 2]![place - 1]! + TRANSPOSITION);
      }
      if (cost > caps[place + 1]!) cost = FAR;
      row[place + 1] = cost;
    }
  }

  /** The sounds that can follow the stored word's first `depth` without the cost passing `limit`, a bit for each. */
  affordableAfter(depth: number, limit: number): number {
    const { typed, caps, rows, path } = this;
    const row = rows[depth]!;
    const last = depth > 0 ? path[depth - 1]! : -1;
    let sounds = 0;
    for (let place = 0; place <= typed.length; place++) {
      const cost = row[place]!;
      if (cost <= limit) {
        sounds |= GAPS_WITHIN[Math.min(TYPO, limit - cost, caps[place]! - cost)]!;
        if (place === typed.length) break;
        sounds |= SWAPS_WITHIN[typed[place]!]![Math.min(TYPO, limit - cost, caps[place + 1]! - cost)]!;
      }
      if (place + 2 > typed.length) continue;
      // The first and the second sound of a transposed pair.
      const most = Math.min(limit, caps[place + 2]!) - TRANSPOSITION;
      if (cost <= most) sounds |= 1 << typed[place + 1]!;
      if (last === typed[place + 1] && rows[depth - 1]![place]! <= most) sounds |= 1 << typed[place]!;
    }
    return sounds;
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
