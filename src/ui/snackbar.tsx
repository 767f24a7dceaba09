import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from "react";

import { SnackbarView, type SnackbarOptions } from "./snackbar-view";

const DEFAULT_DURATION_MS = 5000;

type ShowSnackbar = (options: SnackbarOptions) => void;

const ShowSnackbarContext = createContext<ShowSnackbar | null>(null);
const IsSnackbarVisibleContext = createContext(false);

/** Shows one snackbar at a time over its children: a new one replaces the current one. */
export function SnackbarHost({ children }: { children: ReactNode }): ReactElement {
  const [snackbar, setSnackbar] = useState<SnackbarOptions | null>(null);

  useEffect(() => {
    if (snackbar === null) return undefined;
    const timer = setTimeout(() => setSnackbar(null), snackbar.durationMs ?? DEFAULT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [snackbar]);

  return (
    <ShowSnackbarContext value={setSnackbar}>
      <IsSnackbarVisibleContext value={snackbar !== null}>{children}</IsSnackbarVisibleContext>
      {snackbar && <SnackbarView {...snackbar} onDismiss={() => setSnackbar(null)} />}
    </ShowSnackbarContext>
  );
}

export function useShowSnackbar(): ShowSnackbar {
  const showSnackbar = use(ShowSnackbarContext);
  if (showSnackbar === null) throw new Error("useShowSnackbar requires a SnackbarHost ancestor");
  return showSnackbar;
}

export function useIsSnackbarVisible(): boolean {
  return use(IsSnackbarVisibleContext);
}
