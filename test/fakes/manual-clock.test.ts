import { ManualClock } from "./manual-clock";

it("runs each due timer at its own time, earliest first", () => {
  const clock = new ManualClock(0);
  const callTimes: number[] = [];
  for (const delayMs of [200, 100, 900]) {
    clock.startTimer(() => callTimes.push(clock.getTimeMs()), delayMs);
  }

  clock.advanceTime(500);

  expect(callTimes).toEqual([100, 200]);
});
