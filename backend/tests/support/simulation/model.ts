import type { Plan } from './plan';

export interface ModelBout {
  id: string;
  categoryId: string;
  round: number;
  position: number;
  day: string;
  ring: number;
  plannedTime: string | null;
  /** Orders a ring's bouts: the instant that a timetable would give it. */
  turn: number;
  /** How long it takes at an ordinary pace. */
  minutes: number;
  opens: boolean;
  postponed?: boolean;
  pairedAt: number;
  status: string;
  winnerId: string | null;
  resultType: string | null;
  /** Its two boxers while it is public. */
  pair: [string, string] | null;
  /** The pair that its status belongs to. */
  heldBy: string;
}

export interface ModelCategory {
  id: string;
  published: boolean;
  draw: (string | null)[];
  /** The latest public round, and who is still in. */
  round: number;
  stillIn: string[];
}

export const plannedAt = ({ day, plannedTime }: ModelBout) =>
  plannedTime === null ? null : Date.parse(`${day}T${plannedTime}:00+05:00`);
export const isOpen = ({ status }: ModelBout) => status !== 'finished' && status !== 'cancelled';

/** The tournament as the secretary's accepted writes leave it. It shares no code with the server's brackets. */
export class Model {
  readonly bouts: ModelBout[];
  readonly categories: ModelCategory[];
  readonly withdrawn = new Set<string>();

  constructor(plan: Plan) {
    const unboxed = {
      status: 'scheduled',
      winnerId: null,
      resultType: null,
      pair: null,
      heldBy: '',
      pairedAt: 0,
    };
    this.bouts = plan.bouts.map((bout) => ({ ...bout, ...unboxed }));
    this.categories = plan.categories.map(({ id }) => ({
      id,
      published: false,
      draw: [],
      round: 0,
      stillIn: [],
    }));
  }

  /** Works out the category's pairs again after a write. */
  resolve(category: ModelCategory, now: number) {
    const own = this.bouts.filter(({ categoryId }) => categoryId === category.id);
    for (const bout of own) bout.pair = null;
    category.round = 0;
    let left = category.published ? category.draw : [];
    category.stillIn = left.filter((line) => line !== null);

    for (let complete = true; complete && left.length > 1;) {
      category.round += 1;
      const next: (string | null)[] = [];
      for (let position = 0; position < left.length / 2; position++) {
        const [red, blue] = [left[2 * position], left[2 * position + 1]];
        if (!red || !blue) {
          next.push(red ?? blue ?? null);
          continue;
        }
        const bout = own.find((each) => each.round === category.round && each.position === position)!;
        if (bout.heldBy !== `${red} ${blue}`)
          Object.assign(bout, { status: 'scheduled', winnerId: null, pairedAt: now });
        bout.heldBy = `${red} ${blue}`;
        bout.pair = [red, blue];
        next.push(bout.winnerId);
        if (isOpen(bout)) complete = false;
        else
          category.stillIn = category.stillIn.filter(
            (id) => id === bout.winnerId || (id !== red && id !== blue),
          );
      }
      left = next;
    }
  }
}
