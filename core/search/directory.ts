import type { Entry } from './entry';
import { Postings } from './postings';
import { SoundTree } from './soundTree';
import type { Word } from './words';

/** A word of a double surname gets a trailing space: it starts like the single surname, but does not equal it. */
function surnameKeys({ surnameWords }: Entry, form: keyof Word): string[] {
  return surnameWords.map((word) => (surnameWords.length > 1 ? `${word[form]} ` : word[form]));
}

function sharedStart(a: string, b: string): string {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length++;
  return a.slice(0, length);
}

const KEYS = {
  spelt: (entry: Entry) => surnameKeys(entry, 'spelt'),
  folded: (entry: Entry) => surnameKeys(entry, 'folded'),
  firstNames: (entry: Entry) => entry.words.slice(entry.surnameWords.length).map((word) => word.folded),
  /** A double surname in one piece, as people also write it. */
  joined: ({ surnameWords }: Entry) =>
    surnameWords.length > 1 ? [surnameWords.map((word) => word.spelt).join('-')] : [],
  /** Beginnings under which a double surname is listed twice, to be taken off a count. */
  repeats: (entry: Entry) => {
    const keys = surnameKeys(entry, 'folded').sort();
    return keys.slice(1).map((key, before) => sharedStart(key, keys[before]!));
  },
};

type ListName = keyof typeof KEYS;
const LIST_NAMES = Object.keys(KEYS) as ListName[];
/** The lists whose keys are in the sound tree. */
const SOUNDED = ['spelt', 'joined'] as const;

/** A group of boxers, listed in each order that search needs. A part of it builds a list when first asked. */
export class Directory {
  private readonly lists: Partial<Record<ListName, Postings>> = {};
  private tree: SoundTree | undefined;

  constructor(private readonly create = (name: ListName): Postings => new Postings(KEYS[name])) {}

  add(entry: Entry): void {
    for (const name of LIST_NAMES) this.list(name).add(entry);
    if (this.tree) for (const key of SOUNDED.flatMap((name) => KEYS[name](entry))) this.tree.add(key);
  }

  /** The spelling stays in the sound tree, where it leads to nobody. */
  remove(entry: Entry): void {
    for (const name of LIST_NAMES) this.list(name).remove(entry);
  }

  only(ids: ReadonlySet<string>): Directory {
    return new Directory((name) => this.list(name).only(ids));
  }

  list(name: ListName): Postings {
    return (this.lists[name] ??= this.create(name));
  }

  /** Holds spellings, so its size follows distinct surnames and not boxers. */
  sounds(): SoundTree {
    return (this.tree ??= new SoundTree(SOUNDED.flatMap((name) => [...this.list(name).keys()])));
  }

  /** The boxers of a spelling that the sound tree gave. */
  bearersOf(spelling: string): Entry[] {
    const list = this.list(spelling.includes('-') ? 'joined' : 'spelt');
    return list.entries(list.equalTo(spelling));
  }

  prepare(): void {
    for (const name of LIST_NAMES) this.list(name).settle();
    this.sounds();
  }
}
