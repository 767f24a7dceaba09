import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useAdapters } from "@/state/app-state-provider";

/** Checks again on each return to the app, since the passcode is set in the system's settings. */
export function useIsPasscodeMissing(): boolean {
  const { biometrics, crashReporter } = useAdapters();
  const [isMissing, setIsMissing] = useState(false);

  useEffect(() => {
    function checkPasscode(): void {
      biometrics
        .hasPasscode()
        .then((hasPasscode) => setIsMissing(!hasPasscode), crashReporter.reportError);
    }
    checkPasscode();
    const subscription = AppState.addEventListener(
      "change",
      (appState) => appState === "active" && checkPasscode(),
    );
    return () => subscription.remove();
  }, [biometrics, crashReporter]);

  return isMissing;
}
