import { compareText, type Entry } from './entry';

interface Posting {
  key: string;
  entry: Entry;
}

/** Positions in a list of postings; `to` is excluded. */
export interface Span {
  from: number;
  to: number;
}

function compare(a: Posting, b: Posting): number {
  return compareText(a.key, b.key) || compareText(a.entry.order, b.entry.order);
}

/** How many postings at the start of a sorted list are `before`. */
function bisect(list: readonly Posting[], before: (posting: Posting) => boolean): number {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (before(list[middle]!)) low = middle + 1;
    else high = middle;
  }
  return low;
}

function merge(list: Posting[], added: Posting[]): Posting[] {
  const merged: Posting[] = [];
  let next = 0;
  for (const posting of added) {
    const place = bisect(list, (other) => compare(other, posting) < 0);
    while (next < place) merged.push(list[next++]!);
    merged.push(posting);
  }
  return merged.concat(list.slice(next));
}

/**
 * Boxers sorted by a key, so that all with one beginning lie together and are found and counted by bisection.
 * Changes are merged in at the next read, so a large import is sorted once.
 */
export class Postings {
  private readonly removed = new Set<Entry>();
  private added: Posting[] = [];

  constructor(
    private readonly keysOf: (entry: Entry) => string[],
    private list: Posting[] = [],
  ) {}

  add(entry: Entry): void {
    for (const key of this.keysOf(entry)) this.added.push({ key, entry });
  }

  remove(entry: Entry): void {
    this.removed.add(entry);
  }

  only(ids: ReadonlySet<string>): Postings {
    return new Postings(
      this.keysOf,
      this.settle().filter(({ entry }) => ids.has(entry.id)),
    );
  }

  equalTo(key: string): Span {
    return { from: this.firstFrom(key), to: this.firstFrom(`${key}\u0000`) };
  }

  startingWith(key: string): Span {
    return { from: this.firstFrom(key), to: this.firstFrom(`${key}\uffff`) };
  }

  /** The boxers of a span that was taken since the last change, or only the first few of them. */
  entries({ from, to }: Span, limit = Infinity): Entry[] {
    return this.list.slice(from, Math.min(to, from + limit)).map(({ entry }) => entry);
  }

  keys(): Set<string> {
    return new Set(this.settle().map(({ key }) => key));
  }

  settle(): readonly Posting[] {
    if (this.added.length > 0) {
      this.list = merge(this.list, this.added.sort(compare));
      this.added = [];
    }
    if (this.removed.size > 0) {
      this.list = this.list.filter(({ entry }) => !this.removed.has(entry));
      this.removed.clear();
    }
    return this.list;
  }

  private firstFrom(key: string): number {
    return bisect(this.settle(), (posting) => posting.key < key);
  }
}
