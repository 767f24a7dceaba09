import type { Clock } from "@/platform/adapters";
import type { FilePicker } from "@/platform/file-picker";

const BACKGROUND_TIMEOUT_MS = 60_000;
/** Android's picker is another app. It cannot be exempt, because it may stay open indefinitely. */
const PICKER_TIMEOUT_MS = 300_000;

export type LockTimer = {
  /** The app's picker, which extends the timeout while it is open. */
  filePicker: FilePicker;
  startTimer: () => void;
  /** Discards the time that the system's own prompt kept the app in the background. */
  restartRunningTimer: () => void;
  /** Returns whether the timeout has passed. */
  stopTimer: () => boolean;
};

/** Compares clock readings, because a suspended app runs no timer callbacks. */
export function createLockTimer(clock: Clock, filePicker: FilePicker): LockTimer {
  let isPickerOpen = false;
  let period: { startMs: number; timeoutMs: number } | null = null;

  return {
    filePicker: {
      pickFile() {
        isPickerOpen = true;
        return filePicker.pickFile().finally(() => void (isPickerOpen = false));
      },
    },
    startTimer() {
      const timeoutMs = isPickerOpen ? PICKER_TIMEOUT_MS : BACKGROUND_TIMEOUT_MS;
      period ??= { startMs: clock.getTimeMs(), timeoutMs };
    },
    restartRunningTimer() {
      period &&= { startMs: clock.getTimeMs(), timeoutMs: BACKGROUND_TIMEOUT_MS };
    },
    stopTimer() {
      if (period === null) return false;
      const { startMs, timeoutMs } = period;
      period = null;
      const elapsedMs = clock.getTimeMs() - startMs;
      // Setting the clock back must not avoid the lock.
      return elapsedMs < 0 || elapsedMs >= timeoutMs;
    },
  };
}
