import type {Clock} from '../../src/platform/device';

/** A clock that moves only when a test moves it. Instants are ISO 8601 strings. */
export class FakeClock implements Clock {
  private timeMs: number;

  constructor(instant = '2026-11-14T12:00:00Z') {
    this.timeMs = Date.parse(instant);
  }

  getTimeMs(): number {
    return this.timeMs;
  }

  setTime(instant: string): void {
    this.timeMs = Date.parse(instant);
  }

  advanceTime(durationMs: number): void {
    this.timeMs += durationMs;
  }
}
