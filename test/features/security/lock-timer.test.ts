import { createLockTimer } from "@/features/security/lock-timer";

import { ManualClock } from "../../fakes/manual-clock";

function createTimer() {
  const clock = new ManualClock();
  return { clock, timer: createLockTimer(clock, { pickFile: () => Promise.resolve(null) }) };
}

it.each([
  [299_999, false],
  [300_000, true],
])("after %i ms in the file picker, hasExpired is %s", async (durationMs, hasExpired) => {
  const { clock, timer } = createTimer();
  const picking = timer.filePicker.pickFile();
  timer.startTimer();
  clock.advanceTime(durationMs);

  await picking;

  expect(timer.stopTimer()).toBe(hasExpired);
});

it("returns to the short timeout once the picker has closed", async () => {
  const { clock, timer } = createTimer();
  await timer.filePicker.pickFile();

  timer.startTimer();
  clock.advanceTime(60_000);

  expect(timer.stopTimer()).toBe(true);
});

it("keeps running when an unlock completes in the background", () => {
  const { clock, timer } = createTimer();
  timer.startTimer();

  timer.restartRunningTimer();
  clock.advanceTime(60_000);

  expect(timer.stopTimer()).toBe(true);
});
