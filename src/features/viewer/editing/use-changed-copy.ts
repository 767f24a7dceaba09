import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useAdapters } from "@/state/app-state-provider";

import { isWorkingCopyChanged, type WorkingCopy } from "./working-copy";

/** Checks on opening and on each return to the app, since an editor may save at any time. */
export function useChangedCopy(copy: WorkingCopy | undefined): WorkingCopy | null {
  const { files, crashReporter } = useAdapters();
  const [isChanged, setIsChanged] = useState(false);
  useEffect(() => {
    function checkCopy(): void {
      isWorkingCopyChanged(files, copy).then(setIsChanged, (error: unknown) =>
        crashReporter.reportError(error),
      );
    }
    checkCopy();
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") checkCopy();
    });
    return () => subscription.remove();
  }, [files, crashReporter, copy]);
  return copy && isChanged ? copy : null;
}
