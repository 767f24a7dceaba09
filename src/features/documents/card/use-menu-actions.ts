import CloudDownloadIcon from "@hugeicons/core-free-icons/CloudDownloadIcon";
import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon";
import PencilEdit02Icon from "@hugeicons/core-free-icons/PencilEdit02Icon";
import PropertyEditIcon from "@hugeicons/core-free-icons/PropertyEditIcon";
import { router } from "expo-router";

import { useDownloadForOffline } from "@/features/files/use-download-for-offline";
import { useEditContent } from "@/features/viewer/use-edit-content";
import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { selectAccount } from "@/sync/session/account-slice";
import type { LocalDocument } from "@/sync/views/local-rows";
import type { SheetAction } from "@/ui/action-sheet";

import {
  getEditRestriction,
  type Restriction,
  selectDeleteRestriction,
  selectFieldsRestriction,
} from "../document-rules";

/** An unavailable action stays in the menu with its reason. Delete is only for the user's drafts. */
export function useMenuActions(document: LocalDocument, onDelete: () => void): SheetAction[] {
  const { t } = useTranslation();
  const { id, status, authorId, versions } = document;
  const { startEditing } = useEditContent(document);
  const { downloadForOffline } = useDownloadForOffline();
  const isAuthor = useAppSelector((state) => selectAccount(state)?.id === authorId);
  const fieldsRestriction = useAppSelector((state) => selectFieldsRestriction(state, document));
  const deleteRestriction = useAppSelector((state) => selectDeleteRestriction(state, id));
  const latestVersion = versions.at(-1);

  function describeRestriction(restriction: Restriction | null): Partial<SheetAction> {
    if (restriction === null) return {};
    return { isDisabled: true, description: t(`documents.restrictions.${restriction}`) };
  }

  const actions: SheetAction[] = [
    {
      label: t("documents.card.editFields"),
      icon: PropertyEditIcon,
      onPress: () => router.navigate(`/document/${id}/fields`),
      ...describeRestriction(fieldsRestriction),
    },
    {
      label: t("viewer.editContent"),
      icon: PencilEdit02Icon,
      onPress: startEditing,
      ...describeRestriction(getEditRestriction(document)),
    },
  ];
  if (latestVersion?.storageKey) {
    actions.push({
      label: t("files.downloadForOffline"),
      icon: CloudDownloadIcon,
      onPress: () => downloadForOffline(document, latestVersion),
    });
  }
  if (isAuthor && status === "draft") {
    actions.push({
      label: t("documents.deletion.action"),
      icon: Delete02Icon,
      isDestructive: true,
      onPress: onDelete,
      ...describeRestriction(deleteRestriction),
    });
  }
  return actions;
}
