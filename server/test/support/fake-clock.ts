import type { Clock } from "../../src/core/clock";

// A Wednesday noon in São Paulo, far enough ahead that no job is ever due by database time.
export const TEST_START_TIME = new Date("2050-03-16T15:00:00Z");

export class FakeClock implements Clock {
  time = TEST_START_TIME;

  now() {
    return this.time;
  }
}
