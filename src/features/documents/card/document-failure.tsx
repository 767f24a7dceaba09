import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import type { FailedItemProps } from "@/features/sync-status/failed-item";
import { FailureCard } from "@/features/sync-status/failure-card";
import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { selectFailedItem } from "@/sync/outbox/outbox-selectors";
import type { LocalDocument } from "@/sync/views/local-rows";

import { selectCorrectableItem } from "../document-rules";
import { ConflictSheet } from "./conflict-sheet";
import { isConflictItem } from "./resolve-conflicts";

/** The document's oldest failed change, with the action that corrects it. */
export function DocumentFailure({ document }: { document: LocalDocument }): ReactElement | null {
  const { t } = useTranslation();
  const { id } = document;
  const item = useAppSelector((state) => selectFailedItem(state, "document", id));
  const correctableItem = useAppSelector((state) => selectCorrectableItem(state, id));
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  if (item === undefined) return null;

  let action: FailedItemProps["action"];
  if (isConflictItem(item)) {
    action = { label: t("documents.conflict.action"), onPress: () => setOpenItemId(item.id) };
  } else if (correctableItem) {
    const onPress = (): void => router.navigate(`/document/${id}/fields`);
    action = { label: t("documents.card.correct"), onPress };
  }

  return (
    <>
      <FailureCard entity="document" rowId={id} action={action} />
      {isConflictItem(item) && (
        <ConflictSheet
          key={item.id}
          item={item}

          isOpen={openItemId === item.id}
          onClose={() => setOpenItemId(null)}
        />
      )}
    </>
  );
}
