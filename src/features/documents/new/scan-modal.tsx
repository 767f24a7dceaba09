import Camera01Icon from "@hugeicons/core-free-icons/Camera01Icon";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { useTranslation } from "@/i18n";
import type { Photo } from "@/platform/camera";
import { useAdapters } from "@/state/app-state-provider";
import { createThemedStyles } from "@/theme/theme";
import { radii, spacing } from "@/theme/tokens";
import { ActionBar } from "@/ui/action-bar";
import { Button } from "@/ui/button";
import { ConfirmDialog } from "@/ui/confirm-dialog";
import { ErrorText } from "@/ui/field";
import { FullScreenModal } from "@/ui/full-screen-modal";
import { runAfterDismissal } from "@/ui/run-after-dismissal";

import { PhotoStrip } from "./photo-strip";
import { useScan } from "./use-scan";

type ScanModalProps = {
  onSave: (photos: readonly Photo[]) => Promise<void>;
  onClose: () => void;
};

/** It is open while mounted. */
export function ScanModal({ onSave, onClose }: ScanModalProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { camera } = useAdapters();
  const { photoView, photos, isSaving, errorMessage, ...scan } = useScan(onSave);
  const [isReady, setIsReady] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const count = photos.length;

  /** When both close at once, iOS dismisses only the dialog and leaves an empty modal on screen. */
  function discardPhotos(): void {
    setIsDiscarding(false);
    runAfterDismissal(onClose);
  }

  return (
    <FullScreenModal
      isOpen
      title={count > 0 ? t("documents.camera.pageCount", { count }) : t("documents.camera.title")}
      onClose={() => (count > 0 ? setIsDiscarding(true) : onClose())}
    >
      <View style={styles.body}>
        <View style={styles.viewfinder}>
          <camera.PhotoView
            ref={photoView}
            onReady={() => setIsReady(true)}
            onError={scan.showCameraError}
          />
        </View>
        {errorMessage !== null && <ErrorText message={errorMessage} />}
        <PhotoStrip photos={photos} onRemove={scan.removePhoto} />
      </View>
      <ActionBar>
        <Button
          isExpanded
          variant="tonal"
          label={t("common.done")}
          isDisabled={count === 0}
          isLoading={isSaving}
          onPress={scan.savePhotos}
        />
        <Button
          isExpanded
          icon={Camera01Icon}
          label={t("documents.camera.takePhoto")}
          isDisabled={!isReady || isSaving}
          onPress={scan.takePhoto}
        />
      </ActionBar>
      <ConfirmDialog
        isOpen={isDiscarding}
        isDestructive
        title={t("documents.camera.discardTitle")}
        confirmLabel={t("common.delete")}
        onConfirm={discardPhotos}
        onCancel={() => setIsDiscarding(false)}
      />
    </FullScreenModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  body: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  viewfinder: {
    flex: 1,
    overflow: "hidden",
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
}));
