import CameraOff01Icon from "@hugeicons/core-free-icons/CameraOff01Icon";
import { useRef, useState, type ReactElement } from "react";
import { Linking, View } from "react-native";

import { useTranslation } from "@/i18n";
import { useAdapters } from "@/state/app-state-provider";
import { createThemedStyles } from "@/theme/theme";
import { radii, spacing } from "@/theme/tokens";
import { ActionBar } from "@/ui/action-bar";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { ErrorText } from "@/ui/field";
import { ScreenBody } from "@/ui/screen-body";
import { Text } from "@/ui/text";

import { readSetupLink } from "./setup-link";

type CodeScannerProps = {
  hasPermission: boolean;
  onAddress: (address: string) => void;
  onClose: () => void;
};

export function CodeScanner({ hasPermission, onAddress, onClose }: CodeScannerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { camera, crashReporter } = useAdapters();
  const [problem, setProblem] = useState<"foreignCode" | "cameraFailed" | null>(null);
  // The camera reports a code on every frame, also while the modal is closing.
  const hasAddress = useRef(false);

  function handleScan(text: string): void {
    if (hasAddress.current) return;
    const address = readSetupLink(text);
    hasAddress.current = address !== null;
    if (address === null) setProblem("foreignCode");
    else onAddress(address);
  }

  function handleCameraError(error: Error): void {
    crashReporter.reportError(error);
    setProblem("cameraFailed");
  }

  function openSettings(): void {
    // Opening the scanner again reads the changed permission.
    onClose();
    Linking.openSettings().catch(crashReporter.reportError);
  }

  return (
    <>
      <ScreenBody>
        {hasPermission ? (
          <>
            <View style={styles.viewfinder}>
              <camera.QrScannerView onScan={handleScan} onError={handleCameraError} />
              <View style={styles.frame} />
            </View>
            {problem ? (
              <ErrorText message={t(`connect.setup.${problem}`)} />
            ) : (
              <Text variant="small" color="textSecondary" isCentered>
                {t("connect.setup.hint")}
              </Text>
            )}
          </>
        ) : (
          <EmptyState
            icon={CameraOff01Icon}
            title={t("connect.setup.deniedTitle")}
            message={t("connect.setup.deniedMessage")}
            action={{ label: t("connect.setup.openSettings"), onPress: openSettings }}
          />
        )}
      </ScreenBody>
      <ActionBar hasDivider={false}>
        <Button
          isExpanded
          variant="tonal"
          label={t("connect.setup.typeAddress")}
          onPress={onClose}
        />
      </ActionBar>
    </>
  );
}

const FRAME_SIZE = 224;

const useStyles = createThemedStyles((colors) => ({
  viewfinder: {
    flex: 1,
    minHeight: FRAME_SIZE + spacing.xxl,
    overflow: "hidden",
    borderRadius: radii.xl,
    backgroundColor: colors.onAccent,
  },
  frame: {
    position: "absolute",
    top: "50%",
    left: "50%",
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    margin: -FRAME_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radii.xl,
    pointerEvents: "none",
  },
}));
