import { Clock } from "../../src/adapters/clock/clock";

/** Runs like a real clock, from wherever it was last put. */
export class TestClock extends Clock {
  private offset = 0;

  override now() {
    return new Date(Date.now() + this.offset);
  }

  set(instant: Date | string) {
    this.offset = new Date(instant).getTime() - Date.now();
  }

  advance({ days = 0, hours = 0, minutes = 0, seconds = 0 }) {
    this.offset += (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000;
  }
}
