import ScanIcon from "@hugeicons/core-free-icons/ScanIcon";
import { useState, type ReactElement } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";

import { useShowError } from "@/features/sync-status/use-show-error";
import { useTranslation } from "@/i18n";
import { useAdapters } from "@/state/app-state-provider";
import { Button } from "@/ui/button";
import { FullScreenModal } from "@/ui/full-screen-modal";

import { CodeScanner } from "./code-scanner";

export function ScanCodeButton({
  onAddress,
}: {
  onAddress: (address: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { camera, haptics } = useAdapters();
  const showError = useShowError();
  const [isOpen, setIsOpen] = useState(false);
  const [hasPermission, setHasPermission] = useState(false);
  // A second button above the keyboard would cover the focused field.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const closeScanner = (): void => setIsOpen(false);

  async function openScanner(): Promise<void> {
    setHasPermission(await camera.requestPermission());
    setIsOpen(true);
  }

  function acceptAddress(address: string): void {
    haptics.playFeedback("success");
    closeScanner();
    onAddress(address);
  }

  return (
    <>
      {!isKeyboardVisible && (
        <Button
          variant="text"
          icon={ScanIcon}
          label={t("connect.setup.scan")}
          onPress={() => void openScanner().catch(showError)}
        />
      )}
      <FullScreenModal isOpen={isOpen} title={t("connect.setup.title")} onClose={closeScanner}>
        <CodeScanner
          hasPermission={hasPermission}
          onAddress={acceptAddress}
          onClose={closeScanner}
        />
      </FullScreenModal>
    </>
  );
}
