import type { Clock } from "@/platform/adapters";

type Timer = { dueTimeMs: number; callback: () => void };

/** Time moves only through `advanceTime` and `setTime`. */
export class ManualClock implements Clock {
  private timeMs: number;
  private readonly timers = new Set<Timer>();

  constructor(startTimeMs = Date.now()) {
    this.timeMs = startTimeMs;
  }

  getTimeMs = (): number => this.timeMs;

  startTimer = (callback: () => void, delayMs: number): (() => void) => {
    const timer = { dueTimeMs: this.timeMs + Math.max(delayMs, 0), callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  };

  /** Runs the timers that fall due, earliest first, each at its own time. */
  advanceTime(durationMs: number): void {
    const endTimeMs = this.timeMs + durationMs;
    let timer = this.findNextTimer();
    while (timer !== undefined && timer.dueTimeMs <= endTimeMs) {
      this.timers.delete(timer);
      this.timeMs = timer.dueTimeMs;
      timer.callback();
      timer = this.findNextTimer();
    }
    this.timeMs = endTimeMs;
  }

  /** Changes the wall clock, as the device's settings do: timers keep their remaining delay. */
  setTime(timeMs: number): void {
    for (const timer of this.timers) timer.dueTimeMs += timeMs - this.timeMs;
    this.timeMs = timeMs;
  }

  private findNextTimer(): Timer | undefined {
    return [...this.timers].sort((first, second) => first.dueTimeMs - second.dueTimeMs)[0];
  }
}
