const MAX_SHOWN = 30;

/** A problem may quote a cell, which must not break the list into lines of its own. */
export function quoted(text: string): string {
  const shown = text.replace(/\s+/g, ' ');
  return `"${shown.length > 60 ? `${shown.slice(0, 60)}…` : shown}"`;
}

/** What an import has to tell the secretary. Problems stop it, and notes do not. */
export class Findings {
  readonly notes: string[] = [];
  private readonly problems: string[] = [];

  problem(place: string, text: string): void {
    this.problems.push(`${place}: ${text}`);
  }

  note(place: string, text: string): void {
    this.notes.push(`${place}: ${text}`);
  }

  /** Throws all the problems so far together, so that a sheet can be mended in one go. */
  stopIfAny(): void {
    const { length } = this.problems;
    if (length === 0) return;
    const rest = length > MAX_SHOWN ? [`…and ${length - MAX_SHOWN} more.`] : [];
    throw new Error(['Nothing was stored.', ...this.problems.slice(0, MAX_SHOWN), ...rest].join('\n  '));
  }
}
