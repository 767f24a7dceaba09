import {
  Column,
  Host,
  ModalBottomSheet,
  type ModalBottomSheetRef,
  RNHostView,
} from "@expo/ui/jetpack-compose";
import { verticalScroll } from "@expo/ui/jetpack-compose/modifiers";
import { type ReactElement, useEffect, useEffectEvent, useRef } from "react";

import type { SheetWindowProps } from "@/lib/sheet-window";

/** The universal component of @expo/ui stops a tall sheet at half height, hiding its buttons. */
export function DeviceSheetWindow(props: SheetWindowProps): ReactElement {
  const sheet = useRef<ModalBottomSheetRef>(null);
  const reportDismissal = useEffectEvent(props.onDismissed);

  useEffect(() => {
    // `hide` rejects when the native view is already gone, which is a dismissal too.
    if (!props.isPresented) sheet.current?.hide().then(reportDismissal, reportDismissal);
  }, [props.isPresented]);

  return (
    <Host style={{ position: "absolute" }} pointerEvents="none">
      <ModalBottomSheet
        ref={sheet}
        skipPartiallyExpanded
        containerColor={props.backgroundColor}
        onDismissRequest={props.onDismissRequest}
      >
        {/* The sheet has its own window, whose keyboard the app cannot measure, so it scrolls. */}
        <Column modifiers={[verticalScroll()]}>
          <RNHostView matchContents={{ vertical: true }}>{props.children}</RNHostView>
        </Column>
      </ModalBottomSheet>
    </Host>
  );
}
