/** Control and direction characters, with which a name could move the cursor, recolour or reorder the screen. */
const ACTIVE = /[\p{Cc}\p{Zl}\p{Zp}\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu;

export function inert(text: string): string {
  return text.replace(ACTIVE, (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

/** For a message that has lines of its own. */
export function inertLines(text: string): string {
  return text.split('\n').map(inert).join('\n');
}

export function say(lines: string | string[]): void {
  console.log([lines].flat().map(inert).join('\n'));
}

export function sayTable(headings: string[], rows: (string | number | null)[][], whenEmpty: string): void {
  if (rows.length === 0) return say(whenEmpty);
  const table = [headings, ...rows].map((row) => row.map((cell) => inert(String(cell ?? ''))));
  const widths = headings.map((_, column) =>
    table.reduce((most, row) => Math.max(most, row[column]!.length), 0),
  );
  const lines = table.map((row) =>
    row
      .map((cell, column) => cell.padEnd(widths[column]!))
      .join('  ')
      .trimEnd(),
  );
  console.log(lines.join('\n'));
}
