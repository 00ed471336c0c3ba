import { once, oncePerKey } from '../once';
import type {
  Bout,
  BoutOutlook,
  Bracket,
  Category,
  CategoryRow,
  Corner,
  Tournament,
} from '../schemas/public';
import { hallInstant, plannedInstant } from '../time';
import { resolveBracket, stageOf } from './bracket';
import { compareCategories } from './categories';
import { medalsOf } from './medals';
import { participantsOf, type Participant } from './participants';
import { allBouts, type BoutRecord, type TournamentState } from './records';
import { compareRunningOrder, queueKey, queuePlaces, ringQueues, type QueuePlace } from './rings';
import { tournamentStatus } from './status';

/**
 * A tournament as the public sees it. Every reader and every alert goes through one of these, which is why a
 * hidden round cannot leak. Its parts are worked out on first use and kept; a write makes a new view.
 */
export class TournamentView {
  constructor(
    /** Holds hidden bouts too: never reply with it. */
    readonly state: TournamentState,
    readonly corner: (boxerId: string) => Corner,
  ) {}

  get id(): string {
    return this.state.tournament.id;
  }

  header(now: number): Tournament {
    return { ...this.state.tournament, status: tournamentStatus(this.state.tournament, now) };
  }

  readonly participants: () => ReadonlyMap<string, Participant> = once(() => participantsOf(this.state));

  readonly category: (id: string) => Category = oncePerKey((id) => {
    const { ageGroup, sex, level, weightClass } = this.state.categories.get(id)!.category;
    return { id, ageGroup, sex, level, weightClass };
  });

  readonly categories: () => CategoryRow[] = once(() =>
    [...this.state.categories.keys()].map((id) => this.categoryRow(id)).sort(compareCategories),
  );

  /** Takes a public bout's record. */
  readonly present: (record: BoutRecord) => Bout = oncePerKey((record) => {
    const {
      id,
      categoryId,
      version,
      round,
      position,
      number,
      day,
      ring,
      status,
      winnerId,
      resultType,
      movedFrom,
    } = record;
    const { utcOffset } = this.state.tournament;
    const [red, blue] = [this.corner(record.redBoxerId!), this.corner(record.blueBoxerId!)];
    return {
      id,
      tournamentId: this.id,
      categoryId,
      version,
      round,
      position,
      number,
      day,
      ring,
      status,
      redBoxerId: red.id,
      blueBoxerId: blue.id,
      winnerId,
      resultType,
      red,
      blue,
      stage: stageOf(resolveBracket(this.state.categories.get(categoryId)!), round),
      plannedAt: plannedInstant(day, record.plannedTime, utcOffset),
      movedFrom: movedFrom && {
        day: movedFrom.day,
        ring: movedFrom.ring,
        plannedAt: plannedInstant(movedFrom.day, movedFrom.plannedTime, utcOffset),
      },
      finishedAt: status === 'finished' ? hallInstant(record.finishedAt!, utcOffset) : null,
      category: this.category(categoryId),
    };
  });

  /** Takes the id of one of this tournament's categories. */
  readonly bracket: (categoryId: string) => Bracket = oncePerKey((categoryId) => {
    const bracket = resolveBracket(this.state.categories.get(categoryId)!);
    const slots = bracket.rounds.slice(0, bracket.publicRounds).flat();
    return {
      tournamentId: this.id,
      category: this.categoryRow(categoryId),
      roundCount: bracket.publicRounds === 0 ? 0 : bracket.rounds.length,
      publicRounds: bracket.publicRounds,
      bouts: slots.flatMap(({ bout }) => (bout ? [this.present(bout)] : [])),
      byes: slots.flatMap(({ kind, round, position, advances }) =>
        kind === 'bye' && advances ? [{ round, position, boxer: this.corner(advances) }] : [],
      ),
      medals: medalsOf(bracket).map((medal) => ({ ...medal, boxer: this.corner(medal.boxerId) })),
    };
  });

  /** The public bouts that have a day, by day, ring and running order. */
  readonly schedule: () => Bout[] = once(() =>
    allBouts(this.state)
      .filter((bout) => bout.public && bout.day !== null)
      .sort(compareRunningOrder)
      .map(this.present),
  );

  bout(id: string): Bout | undefined {
    const record = this.records().get(id);
    return record && this.present(record);
  }

  /** How near a public bout is on its ring. */
  outlook(bout: Bout, now: number): BoutOutlook {
    const record = this.records().get(bout.id)!;
    const place = this.placesAt(now)(queueKey(record)).get(record.slotId);
    const inRing = place?.inRing && this.present(place.inRing);
    return {
      estimatedAt: place?.estimatedAt
        ? hallInstant(Math.ceil(place.estimatedAt / 1000) * 1000, this.state.tournament.utcOffset)
        : null,
      boutsAhead: place?.boutsAhead ?? null,
      inRing: inRing ? { id: inRing.id, number: inRing.number, red: inRing.red, blue: inRing.blue } : null,
    };
  }

  private readonly records = once(() => {
    const records = new Map<string, BoutRecord>();
    for (const bout of allBouts(this.state))
      if (bout.public) records.set(bout.slotId, bout).set(bout.id, bout);
    return records;
  });

  private readonly queues = once(() => ringQueues(this.state));

  private places?: { second: number; ofQueue: (key: string) => Map<string, QueuePlace> };

  /** All readers within one second share the estimates, made for that second's end so that none lies in the past. */
  private placesAt(now: number): (key: string) => Map<string, QueuePlace> {
    const second = Math.ceil(now / 1000) * 1000;
    if (this.places?.second !== second) {
      const ofQueue = oncePerKey((key: string) =>
        queuePlaces(this.queues().get(key) ?? [], this.state.tournament.utcOffset, second),
      );
      this.places = { second, ofQueue };
    }
    return this.places.ofQueue;
  }

  private readonly boxerCounts = once(() => {
    const counts = new Map<string | null, number>();
    for (const { categoryId } of this.participants().values())
      counts.set(categoryId, (counts.get(categoryId) ?? 0) + 1);
    return counts;
  });

  private categoryRow(id: string): CategoryRow {
    const { published } = this.state.categories.get(id)!.category;
    return { ...this.category(id), published, boxerCount: this.boxerCounts().get(id) ?? 0 };
  }
}
