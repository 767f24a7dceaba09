import { useEffect, useEffectEvent, useState } from "react";

import { useAdapters } from "@/state/app-state-provider";

type LoadedValue<Value> = { status: "loading" | "failed" } | { status: "loaded"; value: Value };

/** Runs `loadValue` once, on mount: give the component a `key` to load something else. */
export function useLoadedValue<Value>(loadValue: () => Promise<Value>): LoadedValue<Value> {
  const { crashReporter } = useAdapters();
  const [result, setResult] = useState<LoadedValue<Value>>({ status: "loading" });

  const startLoading = useEffectEvent((): void => {
    loadValue().then(
      (value) => setResult({ status: "loaded", value }),
      (error: unknown) => {
        crashReporter.reportError(error);
        setResult({ status: "failed" });
      },
    );
  });
  useEffect(() => startLoading(), []);

  return result;
}
