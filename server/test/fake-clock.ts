import type { Clock } from '../src/clock.js';

export class FakeClock implements Clock {
  private time: Date;

  constructor(time: string | Date) {
    this.time = new Date(time);
  }

  now(): Date {
    return this.time;
  }

  setTime(time: string | Date): void {
    this.time = new Date(time);
  }
}
