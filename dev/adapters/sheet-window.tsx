import { BottomSheet, RNHostView } from "@expo/ui";
import { type ReactElement, useEffect, useEffectEvent } from "react";

import type { SheetWindowProps } from "@/lib/sheet-window";

const DISMISSAL_DURATION_MS = 200;

export function BrowserSheetWindow(props: SheetWindowProps): ReactElement {
  const reportDismissal = useEffectEvent(props.onDismissed);

  useEffect(() => {
    if (props.isPresented) return undefined;
    const timer = setTimeout(() => reportDismissal(), DISMISSAL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [props.isPresented]);

  return (
    <BottomSheet
      isPresented={props.isPresented}
      onDismiss={props.onDismissRequest}
      contentPadding={0}
      containerColor={props.backgroundColor}
    >
      <RNHostView matchContents={{ vertical: true }}>{props.children}</RNHostView>
    </BottomSheet>
  );
}
