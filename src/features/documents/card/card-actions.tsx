import MoreHorizontalIcon from "@hugeicons/core-free-icons/MoreHorizontalIcon";
import SentIcon from "@hugeicons/core-free-icons/SentIcon";
import StarIcon from "@hugeicons/core-free-icons/StarIcon";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { useShowError } from "@/features/sync-status/use-show-error";
import { useTranslation } from "@/i18n";
import { useAdapters, useSyncClient } from "@/state/app-state-provider";
import type { LocalDocument } from "@/sync/views/local-rows";
import { ActionSheet } from "@/ui/action-sheet";
import { IconButton } from "@/ui/icon-button";

import { DeleteDialog } from "./delete-dialog";
import { useMenuActions } from "./use-menu-actions";

type CardActionsProps = { document: LocalDocument; onDeleted: () => void };

export function CardActions({ document, onDeleted }: CardActionsProps): ReactElement {
  const { t } = useTranslation();
  const { id, name, favourite } = document;
  const { outbox } = useSyncClient();
  const { haptics } = useAdapters();
  const showError = useShowError();
  const [overlay, setOverlay] = useState<"menu" | "delete" | null>(null);
  const menuActions = useMenuActions(document, () => setOverlay("delete"));
  const closeOverlay = (): void => setOverlay(null);

  function toggleFavourite(): void {
    const payload = { favourite: !favourite, openedAt: null };
    haptics.playFeedback("selection");
    outbox
      .enqueueActions([
        { entity: "documentMark", op: "update", entityId: id, title: name, payload },
      ])
      .catch(showError);
  }

  return (
    <>
      <IconButton
        icon={StarIcon}
        isFilled={favourite}
        label={t(favourite ? "documents.card.removeFavourite" : "documents.card.addFavourite")}
        onPress={toggleFavourite}
      />
      <IconButton
        icon={SentIcon}
        label={t("directory.send")}
        onPress={() => router.navigate({ pathname: "/send", params: { documentIds: id } })}
      />
      <IconButton
        icon={MoreHorizontalIcon}
        label={t("common.moreActions")}
        onPress={() => setOverlay("menu")}
      />
      <ActionSheet
        isOpen={overlay === "menu"}
        onClose={closeOverlay}
        title={name}
        actions={menuActions}
      />
      {overlay === "delete" && (
        <DeleteDialog document={document} onCancel={closeOverlay} onDeleted={onDeleted} />
      )}
    </>
  );
}
