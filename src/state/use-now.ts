import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useAdapters } from "./app-state-provider";

const MINUTE_MS = 60_000;

/** The current time, renewed on each multiple of `intervalMs` and on return to the foreground. */
export function useNow(intervalMs: number = MINUTE_MS): Date {
  const { clock } = useAdapters();
  const [now, setNow] = useState(() => new Date(clock.getTimeMs()));

  useEffect(() => {
    const renewTime = (): void => setNow(new Date(clock.getTimeMs()));
    const cancelTimer = clock.startTimer(renewTime, intervalMs - (now.getTime() % intervalMs));
    const subscription = AppState.addEventListener("change", renewTime);
    return () => {
      cancelTimer();
      subscription.remove();
    };
  }, [clock, intervalMs, now]);

  return now;
}
