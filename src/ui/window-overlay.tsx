import type { ReactElement, ReactNode } from "react";
import { BackHandler, Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

/** Covers everything that is on screen when it mounts, including open modals and sheets. */
export function WindowOverlay({ children }: { children: ReactNode }): ReactElement {
  // UIKit refuses to present a `Modal` from a controller that already presents one.
  if (Platform.OS === "ios") return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}
