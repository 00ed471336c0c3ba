import type { DocumentReport, StoredDocument, TournamentDocument } from '@boxing/core/schemas/organizer';
import { fullName } from '@boxing/core/wording/boxing';

const LISTS = ['clubs', 'boxers', 'categories', 'entries', 'bouts'] as const;
type List = (typeof LISTS)[number];
type Item = Record<string, unknown>;
type Items = Record<List, Map<unknown, Item>>;

const HEADER = ['name', 'city', 'startDate', 'endDate', 'utcOffset', 'status', 'rings'] as const;
/** The list that a field's ids belong to. */
const NAMES_IN: Record<string, List> = { clubId: 'clubs', categoryId: 'categories', draw: 'boxers' };

export function categoryLabel({ ageGroup, sex, level, weightClass }: Item): string {
  return `${ageGroup} ${sex} ${level} ${weightClass}`;
}

function itemsOf(documents: TournamentDocument[]): Items {
  const merged = (list: List): Map<unknown, Item> => {
    const items = new Map<unknown, Item>();
    for (const item of documents.flatMap((document): Item[] => document[list] ?? [])) {
      const key = item[list === 'entries' ? 'boxerId' : 'id'];
      items.set(key, { ...items.get(key), ...item });
    }
    return items;
  };
  return Object.fromEntries(LISTS.map((list) => [list, merged(list)])) as Items;
}

function labelOf(items: Items, list: List, key: unknown): string {
  const item = items[list === 'entries' ? 'boxers' : list].get(key);
  if (!item) return String(key ?? 'bye');
  if (list === 'categories') return categoryLabel(item);
  if (list === 'clubs') return [item.name, item.city].filter(Boolean).join(', ');
  if (list === 'bouts')
    return `No. ${item.number ?? '-'}, ${labelOf(items, 'categories', item.categoryId)}, round ${item.round}`;
  return fullName({ surname: String(item.surname), name: String(item.name ?? '') });
}

function valueOf(items: Items, field: string, value: unknown): string {
  if (Array.isArray(value)) return `[${value.map((id) => labelOf(items, 'boxers', id)).join(', ')}]`;
  if (value === null || value === undefined || value === '') return 'none';
  return NAMES_IN[field] ? labelOf(items, NAMES_IN[field], value) : String(value);
}

/** What a new item holds beyond its label. */
const DETAILS: Record<List, string[]> = {
  clubs: [],
  boxers: ['birthDate', 'sex', 'heightCm', 'clubId'],
  categories: ['published', 'draw'],
  entries: ['categoryId', 'declaredWeightKg', 'status'],
  bouts: ['day', 'plannedTime', 'ring'],
};

/**
 * The server's report in the operator's words. `before` is what it held: the tournament, and the known clubs and
 * boxers. Changes are always listed, and additions only when `inFull`.
 */
export function reportLines(
  report: DocumentReport,
  sent: TournamentDocument,
  before: { stored: StoredDocument | undefined; known: TournamentDocument },
  inFull: boolean,
): string[] {
  const held = [before.known, before.stored ?? {}];
  const [was, is] = [itemsOf(held), itemsOf([...held, sent])];
  const header = { ...before.stored, ...sent };
  const lines = [`Tournament ${report.id}: ${report.tournament}`];
  if (report.tournament !== 'unchanged')
    lines.push(
      `  ${HEADER.filter((field) => header[field])
        .map((field) => `${field} ${header[field]}`)
        .join('; ')}`,
    );

  for (const list of LISTS) {
    const { added, changed, fields } = report[list];
    const value = (items: Items, key: string, field: string): string =>
      valueOf(items, field, items[list].get(key)?.[field]);
    lines.push(`${list[0]!.toUpperCase()}${list.slice(1)}: ${added.length} added, ${changed.length} changed`);
    for (const key of inFull ? added : []) {
      const details = DETAILS[list].map((field) => `${field} ${value(is, key, field)}`).join('; ');
      lines.push(`  + ${labelOf(is, list, key)}${details && `: ${details}`}`);
    }
    for (const key of changed) {
      const details = fields[key]!.map(
        (field) => `${field} ${value(was, key, field)} → ${value(is, key, field)}`,
      );
      lines.push(`  ~ ${labelOf(is, list, key)}: ${details.join('; ')}`);
    }
  }
  return lines;
}
