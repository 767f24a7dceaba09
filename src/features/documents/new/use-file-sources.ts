import { format } from "date-fns/format";
import { useState } from "react";

import { useExclusiveTask } from "@/features/files/use-exclusive-task";
import { useTranslation } from "@/i18n";
import type { Photo } from "@/platform/camera";
import type { PickedFile } from "@/platform/file-picker";
import { useAdapters } from "@/state/app-state-provider";

import { type DraftFile, storeDraftFile } from "./document-draft";

type FileSources = {
  pickFile: () => void;
  openCamera: () => void;
  closeCamera: () => void;
  /** One photo stays a JPEG; several become a PDF. */
  savePhotos: (photos: readonly Photo[]) => Promise<void>;
  cameraState: "closed" | "open" | "denied";
  isImporting: boolean;
  errorMessage: string | null;
};

export function useFileSources(onFile: (file: DraftFile) => void): FileSources {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const { camera, filePicker, clock } = adapters;
  const { runTask, isRunning, errorMessage } = useExclusiveTask();
  const [cameraState, setCameraState] = useState<FileSources["cameraState"]>("closed");

  async function storeFile(pickedFile: PickedFile | null): Promise<void> {
    if (pickedFile) onFile(await storeDraftFile(adapters, pickedFile));
  }

  async function openCamera(): Promise<void> {
    const isGranted = await camera.requestPermission();
    setCameraState(isGranted ? "open" : "denied");
    if (!isGranted) await storeFile(await filePicker.pickFile());
  }

  async function savePhotos(photos: readonly Photo[]): Promise<void> {
    const onlyPhoto = photos.length === 1 ? photos[0] : undefined;
    const uri = onlyPhoto?.uri ?? (await camera.createPdf(photos));
    const name = t("documents.new.scanName", { date: format(clock.getTimeMs(), "yyyy-MM-dd") });
    await storeFile({ uri, fileName: `${name}.${onlyPhoto ? "jpg" : "pdf"}`, sizeBytes: null });
    setCameraState("closed");
  }

  return {
    pickFile: () => runTask(async () => storeFile(await filePicker.pickFile())),
    openCamera: () => runTask(openCamera),
    closeCamera: () => setCameraState("closed"),
    savePhotos,
    cameraState,
    isImporting: isRunning,
    errorMessage,
  };
}
