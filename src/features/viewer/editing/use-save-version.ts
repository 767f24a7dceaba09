import { useTranslation } from "@/i18n";
import { useAdapters, useSyncClient } from "@/state/app-state-provider";
import type { FileSource } from "@/sync/files/import-file";
import type { LocalDocument } from "@/sync/views/local-rows";
import { useShowSnackbar } from "@/ui/snackbar";

/** Resolves with false, and queues nothing, when the file equals its base or the latest version. */
type SaveVersion = (source: FileSource, baseVersionId: string) => Promise<boolean>;

export function useSaveVersion(document: LocalDocument): SaveVersion {
  const { t } = useTranslation();
  const { files, outbox } = useSyncClient();
  const { random, haptics } = useAdapters();
  const showSnackbar = useShowSnackbar();

  return async (source, baseVersionId) => {
    const version = await files.importFile(source);
    const { id: documentId, name, versions } = document;
    const comparedVersions = [versions.find(({ id }) => id === baseVersionId), versions.at(-1)];
    if (comparedVersions.some((compared) => compared?.hashSha256 === version.hashSha256)) {
      showSnackbar({ message: t("editor.unchanged") });
      return false;
    }
    await outbox.enqueueActions([
      {
        entity: "documentVersion",
        op: "create",
        entityId: random.createUuid(),
        title: name,
        payload: { documentId, baseVersionId, asExtraVersion: false, version },
      },
    ]);
    haptics.playFeedback("success");
    showSnackbar({ message: t("editor.saved") });
    return true;
  };
}
