import InboxIcon from "@hugeicons/core-free-icons/InboxIcon";
import { router, useIsFocused } from "expo-router";
import { type ReactElement, useCallback, useEffect, useEffectEvent, useState } from "react";

import type { Assignment } from "@/api/generated/types.gen";
import { AssignmentDetail } from "@/features/assignments/assignment-detail";
import { removeSentDrafts } from "@/features/assignments/comment-drafts";
import { useTranslation } from "@/i18n";
import { useAdapters, useSyncClient } from "@/state/app-state-provider";
import { EmptyState } from "@/ui/empty-state";
import { ListDetailLayout } from "@/ui/list-detail-layout";
import { useIsWide } from "@/ui/use-is-wide";

import { InboxPane } from "./inbox-pane";
import { EMPTY_SEARCH, type InboxSearch } from "./inbox-rules";
import { findNextAssignmentId } from "./next-assignment";
import { useInboxView } from "./use-inbox-view";

function openAssignmentScreen(id: string, search: InboxSearch | null): void {
  router.navigate({ pathname: "/assignment/[id]", params: { id, ...search } });
}

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const client = useSyncClient();
  const { clock } = useAdapters();
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const view = useInboxView();
  const { search } = view;
  const [detail, setDetail] = useState<{ id: string; isAutoOpened: boolean } | null>(null);

  const openAssignment = useCallback(
    (id: string) => {
      if (isWide) setDetail({ id, isAutoOpened: false });
      else openAssignmentScreen(id, search);
    },
    [isWide, search],
  );

  // When a rotation removes the detail pane, its assignment continues as a screen.
  const openDetailAsScreen = useEffectEvent(() => {
    if (detail && isFocused) openAssignmentScreen(detail.id, search);
  });
  useEffect(() => {
    if (!isWide) openDetailAsScreen();
  }, [isWide]);

  useEffect(() => client.onPullComplete(() => removeSentDrafts(client)), [client]);

  function leaveAssignment(decided: Assignment): void {
    const now = new Date(clock.getTimeMs());
    const query = { decided, search: search ?? EMPTY_SEARCH, now };
    const nextId = findNextAssignmentId(client.store.getState(), query);
    setDetail(nextId === null ? null : { id: nextId, isAutoOpened: true });
  }

  return (
    <ListDetailLayout
      list={
        <InboxPane
          view={view}
          highlightedId={isWide && detail ? detail.id : null}
          onOpen={openAssignment}
        />
      }
      detail={
        detail ? (
          <AssignmentDetail {...detail} onDecided={leaveAssignment} />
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
