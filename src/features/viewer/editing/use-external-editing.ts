import { useEffect } from "react";

import { getSafeFileName } from "@/features/files/safe-file-name";
import { useExclusiveTask } from "@/features/files/use-exclusive-task";
import { useTranslation } from "@/i18n";
import { useAdapters, useSyncClient } from "@/state/app-state-provider";
import { useStoredCollection } from "@/state/use-stored-value";
import { getContentPath } from "@/sync/files/content-path";
import type { FileSource } from "@/sync/files/import-file";
import type { LocalDocument, LocalVersion } from "@/sync/views/local-rows";
import { goBack } from "@/ui/go-back";
import { useShowSnackbar } from "@/ui/snackbar";

import { useChangedCopy } from "./use-changed-copy";
import { useSaveVersion } from "./use-save-version";
import {
  getWorkingDirectory,
  isWorkingCopyChanged,
  workingCopies,
  type WorkingCopy,
} from "./working-copy";

type ExternalEditing = {
  /** Set when the working copy holds changes that are not a version yet. */
  changedCopy: WorkingCopy | null;
  openInEditor: () => void;
  importEditedFile: () => void;
  saveCopy: (copy: WorkingCopy) => void;
  discardCopy: () => void;
  isBusy: boolean;
  errorMessage: string | null;
};

export function useExternalEditing(
  document: LocalDocument,
  version: LocalVersion,
): ExternalEditing {
  const { t } = useTranslation();
  const client = useSyncClient();
  const { files, filePicker, externalApps } = useAdapters();
  const showSnackbar = useShowSnackbar();
  const saveVersion = useSaveVersion(document);
  const { runTask, isRunning, errorMessage, setErrorMessage } = useExclusiveTask();
  const { entries, setEntry, removeEntry } = useStoredCollection(workingCopies);
  const storedCopy = entries.get(document.id);
  const changedCopy = useChangedCopy(storedCopy);
  useEffect(() => client.files.leaseVersion(version), [client, version]);

  async function removeCopy(): Promise<void> {
    await removeEntry(document.id);
    await files.removeDirectory(getWorkingDirectory(document.id));
  }

  async function saveFile(source: FileSource, baseVersionId: string): Promise<void> {
    if (!(await saveVersion(source, baseVersionId))) return;
    await removeCopy();
    goBack();
  }

  async function createCopy(): Promise<WorkingCopy | null> {
    const outcome = await client.files.downloadVersion(version);
    if (outcome !== "stored") {
      if (outcome !== "paused") setErrorMessage(t(`files.failure.${outcome}`));
      return null;
    }
    const { id: baseVersionId, hashSha256: baseHashSha256, fileName } = version;
    const path = `${getWorkingDirectory(document.id)}/${getSafeFileName(fileName)}`;
    const copy = { baseVersionId, baseHashSha256, fileName, path };
    await removeCopy();
    await files.copyFile(getContentPath(baseHashSha256), path);
    await setEntry(document.id, copy);
    return copy;
  }

  async function editCopy(): Promise<void> {
    // A copy with unsaved changes is opened again, never replaced.
    const copy = (await isWorkingCopyChanged(files, storedCopy)) ? storedCopy : await createCopy();
    if (!copy) return;
    const uri = await files.getFileUri(copy.path);
    await externalApps.editFile({ uri, fileName: copy.fileName, mime: version.mime });
    if (await isWorkingCopyChanged(files, copy)) await saveFile(copy, copy.baseVersionId);
    else showSnackbar({ message: t("editor.external.noChanges") });
  }

  async function importPickedFile(): Promise<void> {
    const pickedFile = await filePicker.pickFile();
    if (pickedFile) await saveFile(pickedFile, storedCopy?.baseVersionId ?? version.id);
  }

  return {
    changedCopy,
    openInEditor: () => runTask(editCopy),
    importEditedFile: () => runTask(importPickedFile),
    saveCopy: (copy) => runTask(() => saveFile(copy, copy.baseVersionId)),
    discardCopy: () => runTask(removeCopy),
    isBusy: isRunning,
    errorMessage,
  };
}
