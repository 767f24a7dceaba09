import { BottomSheet, RNHostView } from "@expo/ui";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { SheetWindowProps } from "@/lib/sheet-window";

const DISMISSAL_DURATION_MS = 200;

export function BrowserSheetWindow(props: SheetWindowProps): ReactElement {
  // The system's sheets clear the home indicator themselves.
  const { bottom } = useSafeAreaInsets();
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
      contentPadding={{ top: 0, left: 0, right: 0, bottom }}
      containerColor={props.backgroundColor}
    >
      <RNHostView matchContents={{ vertical: true }}>{props.children}</RNHostView>
    </BottomSheet>
  );
}
