export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };

/** Tells the real time until it is stopped at an instant. */
export class StoppableClock implements Clock {
  stoppedAt: number | undefined;

  now(): number {
    return this.stoppedAt ?? Date.now();
  }
}
