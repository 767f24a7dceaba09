import { useTranslation } from "@/i18n";
import { useSyncClient } from "@/state/app-state-provider";
import { type OutboxItem, UNDO_PERIOD_MS } from "@/sync/outbox/outbox-item";
import { useShowSnackbar } from "@/ui/snackbar";

import { useShowError } from "./use-show-error";

/** Shows `message` with an Undo button for as long as the outbox holds `items`. */
export function useOfferUndo(): (message: string, items: readonly OutboxItem[]) => void {
  const { t } = useTranslation();
  const { outbox } = useSyncClient();
  const showSnackbar = useShowSnackbar();
  const showError = useShowError();

  async function undoItems(items: readonly OutboxItem[]): Promise<void> {
    const isUndone = await outbox.undoItems(items.map(({ id }) => id));
    showSnackbar({ message: t(isUndone ? "sync.undone" : "sync.undoTooLate") });
  }

  return (message, items) =>
    showSnackbar({
      message,
      action: { label: t("common.undo"), onPress: () => void undoItems(items).catch(showError) },
      durationMs: UNDO_PERIOD_MS,
    });
}
