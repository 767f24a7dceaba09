import Copy01Icon from "@hugeicons/core-free-icons/Copy01Icon";
import PencilEdit02Icon from "@hugeicons/core-free-icons/PencilEdit02Icon";
import SquareLock02Icon from "@hugeicons/core-free-icons/SquareLock02Icon";
import { createSelector } from "@reduxjs/toolkit";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { buildNoticeReadMark } from "@/features/sync-status/notice-read-mark";
import { useShowError } from "@/features/sync-status/use-show-error";
import { useTranslation } from "@/i18n";
import { useAppSelector, useSyncClient } from "@/state/app-state-provider";
import type { LocalDocument } from "@/sync/views/local-rows";
import { selectNotifications } from "@/sync/views/row-selectors";
import { Banner } from "@/ui/banner";

import { getReadOnlyReason } from "../document-rules";
import { selectFieldDraft } from "../fields/field-drafts";
import { DocumentFailure } from "./document-failure";

const selectUnreadConflicts = createSelector([selectNotifications], (notifications) =>
  [...notifications.values()].filter(({ event, read }) => event === "versionConflict" && !read),
);

export function CardNotices({ document }: { document: LocalDocument }): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useSyncClient();
  const showError = useShowError();
  const hasFieldDraft = useAppSelector(
    (state) => selectFieldDraft(state, document.id) !== undefined,
  );
  const readOnlyReason = getReadOnlyReason(document);
  const conflicts = useAppSelector(selectUnreadConflicts).filter(
    ({ refId }) => refId === document.id,
  );

  function acknowledgeConflicts(): void {
    outbox.enqueueActions(conflicts.map(buildNoticeReadMark)).catch(showError);
  }

  return (
    <>
      <DocumentFailure document={document} />
      {conflicts.length > 0 && (
        <Banner
          icon={Copy01Icon}
          tone="warning"
          message={t("notifications.versionConflictHint")}
          action={{ label: t("documents.card.acknowledge"), onPress: acknowledgeConflicts }}
        />
      )}
      {hasFieldDraft && (
        <Banner
          icon={PencilEdit02Icon}
          tone="warning"
          message={t("documents.card.unsavedFields")}
          action={{
            label: t("documents.card.continueEditing"),
            onPress: () => router.navigate(`/document/${document.id}/fields`),
          }}
        />
      )}
      {readOnlyReason !== null && (
        <Banner icon={SquareLock02Icon} message={t(`documents.restrictions.${readOnlyReason}`)} />
      )}
    </>
  );
}
