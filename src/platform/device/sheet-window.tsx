import { BottomSheet, Group, Host, RNHostView } from "@expo/ui/swift-ui";
import {
  presentationBackground,
  presentationDragIndicator,
  presentationSizing,
} from "@expo/ui/swift-ui/modifiers";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import type { SheetWindowProps } from "@/lib/sheet-window";

/** The iOS sheet. The universal component of @expo/ui does not report the end of a dismissal. */
export function DeviceSheetWindow(props: SheetWindowProps): ReactElement {
  const { width } = useWindowDimensions();
  const modifiers = [
    // Without it, an iPad opens the sheet at nearly the full height of the window.
    presentationSizing("automatic", { fitted: { horizontal: false, vertical: true } }),
    presentationDragIndicator("visible"),
    presentationBackground(props.backgroundColor),
  ];
  return (
    <Host style={{ position: "absolute", width }} pointerEvents="none">
      <BottomSheet
        fitToContents
        isPresented={props.isPresented}
        onIsPresentedChange={(isPresented) => {
          if (!isPresented) props.onDismissRequest();
        }}
        onDismiss={props.onDismissed}
      >
        <Group modifiers={modifiers}>
          <RNHostView matchContents={{ vertical: true }}>{props.children}</RNHostView>
        </Group>
      </BottomSheet>
    </Host>
  );
}
