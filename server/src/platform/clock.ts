export interface Clock {
  now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };

/** Runs with the system's until it is set, then stands at that instant. */
export class SettableClock implements Clock {
  private standing: number | undefined;

  now(): number {
    return this.standing ?? Date.now();
  }

  set(at: number): void {
    this.standing = at;
  }
}
