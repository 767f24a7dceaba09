import { useEffect } from "react";

import type { SheetWindowProps } from "@/lib/sheet-window";

/** Opens and closes without an animation. */
export function FakeSheetWindow({ isPresented, onDismissed, children }: SheetWindowProps) {
  useEffect(() => {
    if (!isPresented) onDismissed();
  }, [isPresented, onDismissed]);
  return isPresented ? children : null;
}
