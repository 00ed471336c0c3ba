import { parseWeightClass } from '@boxing/core/tournament/categories';
import type { CategoryRecord } from '@boxing/core/tournament/records';
import { newId } from '../services/secrets';
import type { Findings } from './findings';
import { grouped } from './grouped';
import { keyOf } from './headings';
import type { Participant } from './identities';

export interface SheetCategory {
  id: string;
  /** Its age group, sex, level and weight class are those of any of them. */
  members: Participant[];
  /** Missing while the sheet gives no lines. */
  draw: CategoryRecord['draw'] | undefined;
}

function categoryKey(of: Pick<CategoryRecord, 'ageGroup' | 'sex' | 'level' | 'weightClass'>): string {
  const { kg, over } = parseWeightClass(of.weightClass);
  return [keyOf(of.ageGroup), of.sex, of.level, kg, over].join('/');
}

function drawOf(members: Participant[], findings: Findings): SheetCategory['draw'] {
  const lines = Math.max(...members.map(({ line = 0 }) => line));
  if (lines === 0) return undefined;
  const draw = Array<Participant | undefined>(2 ** Math.ceil(Math.log2(lines))).fill(undefined);
  for (const member of members) {
    const { line, at } = member;
    const other = line && draw[line - 1];
    if (!line)
      findings.problem(
        at('line'),
        'is empty, but others of this category have a line. Give the line, or remove the row.',
      );
    else if (other)
      findings.problem(
        at('line'),
        `line ${line} of this category is also in ${other.at()}. ` +
          'If this is the class above the limit, write it as 80+: Excel drops the sign of +80.',
      );
    else draw[line - 1] = member;
  }
  // Lots numbered 1 to 5 are not lines: they would send the fifth boxer straight to the final.
  const gap = draw.findIndex((member, index) => index % 2 === 0 && !member && !draw[index + 1]);
  if (gap >= 0)
    findings.note(
      members[0]!.at('line'),
      `in this category’s bracket of ${draw.length}, lines ${gap + 1} and ${gap + 2} are both empty, so somebody skips two rounds. Check the lines.`,
    );
  return draw.map((member) => member?.boxerId ?? null);
}

/** Groups the boxers. A category whose label has been mended is known again by the boxers in its draw. */
export function categorize(
  participants: Participant[],
  stored: CategoryRecord[],
  findings: Findings,
): SheetCategory[] {
  const groups = grouped(participants, categoryKey);
  const sameLabel = new Map(stored.map((category) => [categoryKey(category), category]));
  const unclaimed = stored.filter(
    (category) => category.draw.length > 0 && !groups.has(categoryKey(category)),
  );

  return [...groups].map(([key, members]) => {
    const ids = new Set(members.map(({ boxerId }) => boxerId));
    const category =
      sameLabel.get(key) ??
      unclaimed.find(({ draw }) => draw.every((line) => line === null || ids.has(line)));
    return { id: category?.id ?? newId(), members, draw: drawOf(members, findings) };
  });
}

/** Stored categories all of whose boxers the sheet has put elsewhere, as when two are merged. */
export function vacated(categories: SheetCategory[], stored: CategoryRecord[]): CategoryRecord[] {
  const kept = new Set(categories.map(({ id }) => id));
  const listed = new Set(categories.flatMap(({ members }) => members.map(({ boxerId }) => boxerId)));
  return stored.filter(
    ({ id, draw }) =>
      !kept.has(id) && draw.length > 0 && draw.every((line) => line === null || listed.has(line)),
  );
}
