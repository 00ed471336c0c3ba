import { quantile } from '../estimate/statistics';
import { MINUTE } from '../time';

/** What the printed programme says of one bout. Instants are epoch ms. */
export interface Plan {
  /** Its own time. One that several bouts share is their session's opening instead. */
  plannedAt: number | null;
  /** The opening of its session. */
  sessionAt: number | null;
  /** It is one of several bouts under one time, or under none. */
  inPairList: boolean;
  /** The time that a timetable gives it. A pair list gives none. */
  allotted: number | null;
}

export interface PrintedTime {
  at: number | null;
  /** The time stands on this bout's row, and not on one above it. */
  onItsRow: boolean;
}

const LONGEST_ALLOTTED = 30 * MINUTE;
const SHORTEST_BREAK = 15 * MINUTE;

/** Bouts that go under the same time. */
function blocksOf(times: readonly PrintedTime[]): PrintedTime[][] {
  const blocks: PrintedTime[][] = [];
  for (const time of times) {
    if (blocks.at(-1)?.[0]!.at === time.at) blocks.at(-1)!.push(time);
    else blocks.push([time]);
  }
  return blocks;
}

/** Cuts a ring's day into sessions, given its times in the printed order. */
export function readPlan(times: readonly PrintedTime[]): Plan[] {
  const blocks = blocksOf(times);
  const gaps = blocks.map(([first, second], index) => {
    const nextAt = blocks[index + 1]?.[0]!.at ?? null;
    return second || first!.at === null || nextAt === null ? Infinity : nextAt - first!.at;
  });
  const plausible = gaps.filter((gap) => gap <= LONGEST_ALLOTTED);
  const usual = quantile(plausible, 0.5);

  let opening: number | null = null;
  return blocks.flatMap((block, index) => {
    const [{ at }, gap] = [block[0]!, gaps[index]!];
    const sessionAt = opening ?? at;
    const endsSession = usual === null || gap - usual >= SHORTEST_BREAK;
    opening = endsSession ? null : sessionAt;
    const inPairList = block.length > 1 || at === null || !block[0]!.onItsRow;
    const shared = block.filter(({ onItsRow }) => onItsRow).length > 1;
    return block.map(({ onItsRow }) => ({
      plannedAt: onItsRow && !shared ? at : null,
      sessionAt,
      inPairList,
      allotted: inPairList ? null : endsSession ? usual : gap,
    }));
  });
}
