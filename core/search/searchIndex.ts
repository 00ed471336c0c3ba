import { oncePerKey } from '../once';
import { Directory } from './directory';
import { toEntry, type Entry, type Named } from './entry';
import { findMatches, type Scope } from './matches';
import { findSimilar } from './similar';
import { isSearchable, wordsOf } from './words';

const PAGE_SIZE = 20;
const SIMILAR_ON_PAGE = 8;

/** What is worked out for a set is kept for as long as the set lives: pass the same one again, and never change it. */
export interface SearchOptions {
  /** Ids of the boxers in a running tournament, who rank above the rest. */
  running?: ReadonlySet<string>;
  /** Ids of the only boxers to show. */
  within?: ReadonlySet<string>;
  offset?: number;
  limit?: number;
}

/** A page of one list of boxers' ids: all the matches, then the similar names. */
export interface SearchPage {
  matches: string[];
  similar: string[];
  /** Matches on all pages. */
  total: number;
  /** Boxers that the filter left out: matches, or similar names when there is nothing else to show. */
  hidden: number;
  nextOffset: number | null;
}

const NOBODY: ReadonlySet<string> = new Set();

/** Finds boxers by name, in memory. The server holds one for all public boxers, and the phone one for its cache. */
export class SearchIndex {
  private readonly entries = new Map<string, Entry>();
  private readonly everyone = new Directory();
  /** Names repeat, so this saves most of the work and the memory. */
  private readonly wordsOf = oncePerKey(wordsOf);
  private parts = new WeakMap<Directory, WeakMap<ReadonlySet<string>, Directory>>();

  constructor(boxers: Iterable<Named> = []) {
    for (const boxer of boxers) this.add(boxer);
  }

  /** Adds a boxer, or renames the one with this id. */
  add(boxer: Named): void {
    const known = this.entries.get(boxer.id);
    if (known?.surname === boxer.surname && known.name === boxer.name) return;
    this.remove(boxer.id);
    const entry = toEntry(boxer, this.wordsOf);
    this.entries.set(entry.id, entry);
    this.everyone.add(entry);
    this.parts = new WeakMap();
  }

  remove(id: string): void {
    const entry = this.entries.get(id);
    if (!entry) return;
    this.entries.delete(id);
    this.everyone.remove(entry);
    this.parts = new WeakMap();
  }

  /** Does now the sorting that the next search would have to do. */
  prepare(): void {
    this.everyone.prepare();
  }

  search(query: string, options: SearchOptions = {}): SearchPage {
    if (!isSearchable(query)) return { matches: [], similar: [], total: 0, hidden: 0, nextOffset: null };
    const { running = NOBODY, within, offset = 0, limit = PAGE_SIZE } = options;
    const typed = wordsOf(query);
    const unfiltered = this.scopeOf(this.everyone, running);
    const scope = within ? this.scopeOf(this.partOf(this.everyone, within), running) : unfiltered;
    const { best, total } = findMatches(scope, typed, offset + limit);
    const end = Math.min(offset + limit, Math.max(offset, total) + SIMILAR_ON_PAGE);
    const similar = total <= end ? findSimilar(scope, query, best) : [];
    let hidden = within ? findMatches(unfiltered, typed, 0).total - total : 0;
    if (within && hidden + total + similar.length === 0) hidden = findSimilar(unfiltered, query, []).length;
    return {
      matches: best.slice(offset, end).map(({ id }) => id),
      similar: similar.slice(Math.max(0, offset - total), end - total).map(({ id }) => id),
      total,
      hidden,
      nextOffset: total + similar.length > end ? end : null,
    };
  }

  private scopeOf(all: Directory, runningIds: ReadonlySet<string>): Scope {
    return { all, running: this.partOf(all, runningIds), runningIds };
  }

  private partOf(whole: Directory, ids: ReadonlySet<string>): Directory {
    const parts = this.parts.get(whole) ?? new WeakMap<ReadonlySet<string>, Directory>();
    const part = parts.get(ids) ?? whole.only(ids);
    this.parts.set(whole, parts.set(ids, part));
    return part;
  }
}
