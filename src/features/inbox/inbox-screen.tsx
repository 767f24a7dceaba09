import InboxIcon from "@hugeicons/core-free-icons/InboxIcon";
import { type ReactElement, useEffect } from "react";

import type { Assignment } from "@/api/generated/types.gen";
import { AssignmentDetail } from "@/features/assignments/assignment-detail";
import { removeSentDrafts } from "@/features/assignments/comment-drafts";
import { removeUnusedSnapshots } from "@/features/assignments/saved-snapshots";
import { useTranslation } from "@/i18n";
import { useAdapters, useSyncClient } from "@/state/app-state-provider";
import { EmptyState } from "@/ui/empty-state";
import { ListDetailLayout } from "@/ui/list-detail-layout";
import { useDetailPane } from "@/ui/use-detail-pane";
import { useStableCallback } from "@/ui/use-stable-callback";

import { InboxPane } from "./inbox-pane";
import { EMPTY_SEARCH } from "./inbox-rules";
import { findNextAssignmentId } from "./next-assignment";
import { useInboxView } from "./use-inbox-view";

type DetailTarget = { id: string; isAutoOpened: boolean };

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const client = useSyncClient();
  const { clock } = useAdapters();

  const view = useInboxView();
  const { search } = view;
  const { target, openDetail, closeDetail } = useDetailPane(({ id }: DetailTarget) => ({
    pathname: "/assignment/[id]",
    params: { id, ...search },
  }));
  const openAssignment = useStableCallback((id: string) => openDetail({ id, isAutoOpened: false }));

  useEffect(() => client.onPullComplete(() => removeSentDrafts(client)), [client]);
  useEffect(() => client.onPullComplete(() => removeUnusedSnapshots(client)), [client]);

  function leaveAssignment(decided: Assignment): void {
    const now = new Date(clock.getTimeMs());
    const query = { decided, search: search ?? EMPTY_SEARCH, now };
    const nextId = findNextAssignmentId(client.store.getState(), query);
    if (nextId === null) closeDetail();
    else openDetail({ id: nextId, isAutoOpened: true });
  }

  return (
    <ListDetailLayout
      list={<InboxPane view={view} highlightedId={target?.id ?? null} onOpen={openAssignment} />}
      detail={
        target ? (
          <AssignmentDetail {...target} onDecided={leaveAssignment} />
        ) : (
          <EmptyState
            icon={InboxIcon}
            tone="neutral"
            title={t("inbox.noSelection")}
            message={t("inbox.noSelectionHint")}
          />
        )
      }
    />
  );
}
