import type { Bout, Bracket, Corner } from '../schemas/public';
import { slotKey } from './bracket';

/** One place in a public bracket, with the places of the round before that lead to it. */
export interface Branch {
  position: number;
  /** At most one of the three is set. None is when cancellations have left nobody. */
  bout?: Bout;
  bye?: Corner;
  hidden: boolean;
  feeders: Branch[];
}

/** The final's round, which comes early when a whole half of the draw is empty. */
export function finalRound({ bouts: [bout], roundCount }: Bracket): number {
  return bout ? bout.round + bout.stage : roundCount;
}

/** The bracket's rounds, first to final, without the places that the draw leaves empty. */
export function roundsOf(bracket: Bracket): Branch[][] {
  const bouts = new Map(bracket.bouts.map((bout) => [slotKey(bout), bout]));
  const byes = new Map(bracket.byes.map((bye) => [slotKey(bye), bye.boxer]));
  const rounds: Branch[][] = [];
  for (let round = 1; round <= finalRound(bracket); round++) {
    const places = Array.from({ length: 2 ** (bracket.roundCount - round) }, (_, position) => ({
      position,
      bout: bouts.get(slotKey({ round, position })),
      bye: byes.get(slotKey({ round, position })),
      hidden: round > bracket.publicRounds,
      feeders: rounds.at(-1)?.filter((feeder) => feeder.position >> 1 === position) ?? [],
    }));
    rounds.push(places.filter(({ bout, bye, feeders }) => bout || bye || feeders.length > 0));
  }
  return rounds;
}
