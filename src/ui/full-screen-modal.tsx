import type { ReactElement, ReactNode } from "react";
import { Modal } from "react-native";

import { ScreenHeader } from "./headers";
import { Screen } from "./screen";
import { SideInsets } from "./side-insets";
import { useIsMotionReduced } from "./use-is-motion-reduced";
import { useIsPresented } from "./use-is-presented";

type FullScreenModalProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  actions?: ReactNode;
  children: ReactNode;
};

/** A screen with a close button over the current one, for pickers that return a value. */
export function FullScreenModal({
  isOpen,
  onClose,
  title,
  actions,
  children,
}: FullScreenModalProps): ReactElement {
  const isPresented = useIsPresented(isOpen);
  const isMotionReduced = useIsMotionReduced();
  return (
    <Modal
      visible={isPresented}
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? "fade" : "slide"}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <SideInsets>
        <Screen>
          <ScreenHeader title={title} navigation="close" onNavigate={onClose} actions={actions} />
          {children}
        </Screen>
      </SideInsets>
    </Modal>
  );
}
