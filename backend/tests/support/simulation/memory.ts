const MINUTE = 60_000;

/** What the server expects of a bout. It is all that the oracle takes from the server. */
export interface Outlook {
  /** The bout's own time, if it has one. */
  planned: number | null;
  /** The expected start, to the minute. */
  start: number | null;
  isNext: boolean;
  stalled: boolean;
  mayBeBoxing: boolean;
}

/** What one fan has been told about one bout. The server derives this from the inbox; here it is kept as it happens. */
export class Memory {
  ringAlertSent = false;
  private last: { at: number; start: number } | undefined;
  /** The last alert stands as the warning that was asked for. */
  private warned = false;
  private everWarned = false;
  private delays = 0;

  constructor(private readonly lead: number) {}

  tell(at: number, start: number, isWarning: boolean) {
    this.last = { at, start };
    this.warned = start - at <= this.lead;
    this.everWarned ||= isWarning;
  }

  /** Whether a schedule alert about the start is due. If so, it counts as sent. */
  takeDrift({ start, stalled, mayBeBoxing }: Outlook, preparing: boolean, now: number) {
    const { last } = this;
    if (!this.warned && (start === null ? preparing : start <= now + this.lead)) {
      const served =
        last && now - last.at <= 15 * MINUTE && Math.abs((start ?? now) - last.start) < 10 * MINUTE;
      if (served) this.warned = this.everWarned = true;
      else this.tell(now, start ?? now, true);
      return !served;
    }
    if (!last || start === null || last.start === Infinity || !(this.warned || this.everWarned)) return false;
    const held = now < last.at + 10 * MINUTE || mayBeBoxing || (stalled && this.delays >= 2);
    const delayed = start >= last.start + 15 * MINUTE && !held;
    if (!delayed && start > last.start - 10 * MINUTE) return false;
    if (delayed) this.delays += 1;
    this.tell(now, start, false);
    return true;
  }
}
