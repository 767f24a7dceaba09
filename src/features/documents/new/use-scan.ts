import { type RefObject, useRef, useState } from "react";

import { useExclusiveTask } from "@/features/files/use-exclusive-task";
import { useReportError } from "@/features/sync-status/use-show-error";
import { useTranslation } from "@/i18n";
import type { Photo, PhotoViewHandle } from "@/platform/camera";

/** Every page of a PDF is in memory while it is printed. */
const MAX_PAGE_COUNT = 30;

type Scan = {
  photoView: RefObject<PhotoViewHandle | null>;
  photos: readonly Photo[];
  takePhoto: () => void;
  removePhoto: (photo: Photo) => void;
  savePhotos: () => void;
  showCameraError: (error: unknown) => void;
  isSaving: boolean;
  errorMessage: string | null;
};

/** A failure keeps the photos, so the user can remove some or try again. */
export function useScan(onSave: (photos: readonly Photo[]) => Promise<void>): Scan {
  const { t } = useTranslation();
  const reportError = useReportError();
  const { runTask, isRunning, errorMessage, setErrorMessage } = useExclusiveTask();
  const photoView = useRef<PhotoViewHandle>(null);
  const [photos, setPhotos] = useState<readonly Photo[]>([]);
  const [isCapturing, setIsCapturing] = useState(false);

  function showCameraError(error: unknown): void {
    reportError(error);
    setErrorMessage(t("documents.camera.failed"));
  }

  async function takePhoto(): Promise<void> {
    if (photos.length >= MAX_PAGE_COUNT)
      return setErrorMessage(t("documents.camera.limitReached", { limit: MAX_PAGE_COUNT }));
    setIsCapturing(true);
    const photo = await photoView.current?.takePhoto().catch(showCameraError);
    if (photo) setPhotos((earlierPhotos) => [...earlierPhotos, photo]);
  }

  function savePhotos(): Promise<void> {
    setIsCapturing(false);
    return onSave(photos);
  }

  return {
    photoView,
    photos,
    takePhoto: () => runTask(takePhoto),
    removePhoto: (photo) => setPhotos(photos.filter((candidate) => candidate !== photo)),
    savePhotos: () => runTask(savePhotos),
    showCameraError,
    isSaving: isRunning && !isCapturing,
    errorMessage,
  };
}
