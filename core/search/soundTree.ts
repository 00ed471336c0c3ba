import { encode, TYPO } from './costs';
import { Distance } from './distance';
import { soundsOf } from './sounds';

interface Branch {
  /** A bit for the sound of each child, in their order, so that a search reads only the children that it enters. */
  sounds: number;
  children: Branch[];
  /** The spellings that end here. */
  spellings: string[] | undefined;
}

export interface Reach {
  /** The most that a spelling may cost. */
  budget: number;
  /** How much worse than the best one a spelling may be. */
  margin: number;
  /** The most that the typed sounds may cost when they are only a beginning; negative if they must be whole. */
  startBudget: number;
}

/** Added when the typed word is only the beginning of a spelling, so that whole ones come first. */
const UNFINISHED = 5;
const MAX_COMPLETIONS = 12;
/** A typo and one usual swap. Worse spellings are looked for only when there is none this close. */
const CLOSE = TYPO + 3;

const newBranch = (): Branch => ({ sounds: 0, children: [], spellings: undefined });

function placeOf(sound: number, { sounds }: Branch): number {
  let place = 0;
  for (let earlier = sounds & ((1 << sound) - 1); earlier !== 0; earlier &= earlier - 1) place++;
  return place;
}

function plant(root: Branch, sounds: number[], spelling: string): void {
  let branch = root;
  for (const sound of sounds) {
    const place = placeOf(sound, branch);
    if ((branch.sounds & (1 << sound)) === 0) {
      branch.sounds |= 1 << sound;
      // A copy has no spare room, which adds up over so many branches.
      branch.children = branch.children.slice(0, place).concat(newBranch(), branch.children.slice(place));
    }
    branch = branch.children[place]!;
  }
  if (!branch.spellings?.includes(spelling))
    branch.spellings = (branch.spellings ?? []).concat(spelling).sort();
}

/** The shortest spellings that go on from a branch. */
function completionsOf(branch: Branch): string[] {
  const spellings: string[] = [];
  const queue = [...branch.children];
  for (let next = 0; next < queue.length && spellings.length < MAX_COMPLETIONS; next++) {
    const { spellings: here = [], children } = queue[next]!;
    spellings.push(...here);
    queue.push(...children);
  }
  return spellings;
}

/**
 * Distinct spellings in two tries of their sounds, one read from the start and one from the end. A spelling within the
 * budget spends at most half of it on one half of the word, so each trie is entered through a nearly exact half. That
 * skips the wide top of the trie, which is the part that grows with the number of surnames.
 */
export class SoundTree {
  private readonly heads = newBranch();
  private readonly tails = newBranch();

  constructor(spellings: Iterable<string>) {
    for (const spelling of spellings) this.add(spelling);
  }

  add(spelling: string): void {
    const sounds = encode(soundsOf(spelling));
    plant(this.heads, sounds, spelling);
    plant(this.tails, sounds.reverse(), spelling);
  }

  /** Spellings that sound like `sounds`, with their costs. Some may lie beyond the margin of the best. */
  near(sounds: string, reach: Reach): Map<string, number> {
    const close = this.within(sounds, { ...reach, budget: Math.min(reach.budget, CLOSE) });
    return close.size > 0 || reach.budget <= CLOSE ? close : this.within(sounds, reach);
  }

  private within(sounds: string, { budget, margin, startBudget }: Reach): Map<string, number> {
    const found = new Map<string, number>();
    let limit = budget;
    const keep = (spellings: string[], cost: number): void => {
      for (const spelling of spellings) found.set(spelling, Math.min(cost, found.get(spelling) ?? cost));
      if (spellings.length > 0) limit = Math.min(limit, cost + margin);
    };
    const walk = (distance: Distance, branch: Branch, depth: number, mostAsStart: number): void => {
      if (branch.sounds === 0) return;
      for (
        let open = branch.sounds & distance.affordableAfter(depth - 1, limit);
        open !== 0;
        open &= open - 1
      ) {
        const sound = 31 - Math.clz32(open & -open);
        const child = branch.children[placeOf(sound, branch)]!;
        distance.step(depth, sound);
        const cost = distance.at(depth);
        if (child.spellings && cost <= limit) keep(child.spellings, cost);
        if (cost <= mostAsStart && cost + UNFINISHED <= limit) keep(completionsOf(child), cost + UNFINISHED);
        walk(distance, child, depth + 1, mostAsStart);
      }
    };

    const headCap = Math.ceil(limit / 2);
    walk(new Distance(sounds, { halfCap: headCap }), this.heads, 1, startBudget);
    if (limit > headCap) {
      walk(new Distance(sounds, { backwards: true, halfCap: limit - headCap - 1 }), this.tails, 1, -1);
    }
    return found;
  }
}
