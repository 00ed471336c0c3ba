import type { z } from 'zod';
import { sameValue, updated } from '../tournament/records';

export type Problem = [path: string, problem: string];

export interface Change<T> {
  /** Where it stands in the document: "boxers.3". */
  path: string;
  before: T | undefined;
  after: T;
}

interface Rules<T> {
  fields: z.ZodObject;
  defaults: Partial<T>;
  problems: Problem[];
}

export function at(path: string, field: string | number): string {
  return path ? `${path}.${field}` : String(field);
}

/** A field applies only where it differs from what the panel sent last, so a resend undoes no later change. */
export function mergeItem<T extends object>(
  path: string,
  sent: Partial<T>,
  lastSent: Partial<T> | undefined,
  stored: T | undefined,
  rules: Rules<T>,
): T {
  if (stored) {
    const differing = Object.entries(sent).filter(
      ([field, value]) => !sameValue(value, lastSent?.[field as keyof T]),
    );
    return updated(stored, Object.fromEntries(differing) as Partial<T>);
  }
  const item = { ...rules.defaults, ...sent };
  for (const field of Object.keys(rules.fields.shape))
    if (!(field in item)) rules.problems.push([at(path, field), 'required']);
  return item as T;
}

interface ListRules<T> extends Rules<T> {
  name: string;
  key: keyof T & string;
  stored(key: string): T | undefined;
}

export interface MergedList<T> {
  changes: Change<T>[];
  /** All that the panel has sent so far, to compare its next document with. */
  sent: Partial<T>[];
}

export function mergeList<T extends object>(
  sent: Partial<T>[] = [],
  lastSent: Partial<T>[] = [],
  rules: ListRules<T>,
): MergedList<T> {
  const keyOf = (item: Partial<T>): string => item[rules.key] as string;
  const remembered = new Map(lastSent.map((item) => [keyOf(item), item]));
  const seen = new Set<string>();
  const changes: Change<T>[] = [];
  sent.forEach((item, index) => {
    const [key, path] = [keyOf(item), at(rules.name, index)];
    if (seen.has(key)) rules.problems.push([at(path, rules.key), `${key} is listed twice.`]);
    seen.add(key);
    const before = rules.stored(key);
    const after = mergeItem(path, item, remembered.get(key), before, rules);
    if (after !== before) changes.push({ path, before, after });
    remembered.set(key, { ...remembered.get(key), ...item });
  });
  return { changes, sent: [...remembered.values()] };
}
