import { useEffect, useState } from "react";
import { AppState } from "react-native";

import type { LockTimer } from "./lock-timer";

type LockState = { isLocked: boolean; isAppActive: boolean; unlockApp: () => void };

/** Starts locked, and locks again on return after the timeout. Enabling the lock does not lock. */
export function useLockState(isEnabled: boolean, timer: LockTimer): LockState {
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isAppActive, setIsAppActive] = useState(
    AppState.currentState !== "background" && AppState.currentState !== "inactive",
  );
  if (isLocked && !isEnabled) setIsLocked(false);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background") timer.startTimer();
      if (appState === "active" && timer.stopTimer()) setIsLocked(true);
      setIsAppActive(appState === "active");
    });
    return () => subscription.remove();
  }, [timer]);

  function unlockApp(): void {
    timer.restartRunningTimer();
    setIsLocked(false);
  }

  return { isLocked, isAppActive, unlockApp };
}
