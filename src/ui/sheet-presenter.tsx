import { type ComponentType, createContext, type ReactElement, use, useState } from "react";

import type { SheetWindowProps } from "@/lib/sheet-window";
import { useColors } from "@/theme/theme";

import { useIsPresented } from "./use-is-presented";

/** The root layout provides the `SheetWindow` adapter. */
export const SheetWindowContext = createContext<{
  SheetWindow: ComponentType<SheetWindowProps>;
} | null>(null);

export type SheetPresenterProps = {
  isOpen: boolean;
  onClose: () => void;
  /** Runs after the closing animation, when another sheet, dialog or picker may open. */
  onDismissed?: () => void;
};

type Phase = "dismissed" | "presented" | "dismissing";

/** Mounts `children` only while the sheet is on screen, so that each opening starts afresh. */
export function SheetPresenter({
  isOpen,
  onClose,
  onDismissed,
  children,
}: SheetPresenterProps & { children: ReactElement }): ReactElement | null {
  const adapters = use(SheetWindowContext);
  const colors = useColors();
  const shouldPresent = useIsPresented(isOpen);
  const [{ phase, openingCount }, setState] = useState<{ phase: Phase; openingCount: number }>({
    phase: "dismissed",
    openingCount: 0,
  });
  if (adapters === null) throw new Error("Sheet requires a SheetWindowContext ancestor");

  if (shouldPresent && phase !== "presented")
    setState({ phase: "presented", openingCount: openingCount + 1 });
  if (!shouldPresent && phase === "presented") setState({ phase: "dismissing", openingCount });
  if (phase === "dismissed") return null;

  function finishDismissal(): void {
    setState((state) =>
      state.openingCount === openingCount ? { phase: "dismissed", openingCount } : state,
    );
    onDismissed?.();
  }

  return (
    <adapters.SheetWindow
      key={openingCount}
      isPresented={phase === "presented"}
      backgroundColor={colors.background}
      onDismissRequest={onClose}
      onDismissed={finishDismissal}
    >
      {children}
    </adapters.SheetWindow>
  );
}
