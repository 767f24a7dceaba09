import Notification01Icon from "@hugeicons/core-free-icons/Notification01Icon";
import TickDouble02Icon from "@hugeicons/core-free-icons/TickDouble02Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Notification } from "@/api/generated/types.gen";
import { buildNoticeReadMark } from "@/features/sync-status/notice-read-mark";
import { SyncBanner } from "@/features/sync-status/sync-banner";
import { usePullToRefresh } from "@/features/sync-status/use-pull-to-refresh";
import { useShowError } from "@/features/sync-status/use-show-error";
import { useTranslation } from "@/i18n";
import { useAppSelector, useSyncClient } from "@/state/app-state-provider";
import { useNow } from "@/state/use-now";
import { selectIsReplicaLoaded } from "@/sync/engine/sync-status-slice";
import { sizes } from "@/theme/tokens";
import { Divider } from "@/ui/divider";
import { EmptyState } from "@/ui/empty-state";
import { ScreenHeader } from "@/ui/headers";
import { IconButton } from "@/ui/icon-button";
import { RowList } from "@/ui/row-list";
import { Screen } from "@/ui/screen";
import { ListSkeleton } from "@/ui/skeleton";

import { NoticeRow } from "./notice-row";
import { selectNotices, selectUnreadNotices } from "./notice-selectors";
import { getNotificationTarget, getTargetHref } from "./notification-target";

export function NoticesScreen(): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useSyncClient();
  const showError = useShowError();
  const now = useNow();
  const pullToRefresh = usePullToRefresh();
  const paddingBottom = useSafeAreaInsets().bottom;
  const notices = useAppSelector(selectNotices);
  const unreadNotices = useAppSelector(selectUnreadNotices);
  const isLoaded = useAppSelector(selectIsReplicaLoaded);

  function markAsRead(markedNotices: readonly Notification[]): void {
    outbox.enqueueActions(markedNotices.map(buildNoticeReadMark)).catch(showError);
  }

  function openNotice(notice: Notification): void {
    if (!notice.read) markAsRead([notice]);
    if (notice.refKind !== "none") router.navigate(getTargetHref(getNotificationTarget(notice)));
  }

  const markAllButton = (
    <IconButton
      icon={TickDouble02Icon}
      label={t("notifications.notices.markAllRead")}
      onPress={() => markAsRead(unreadNotices)}
    />
  );
  const emptyState = (
    <EmptyState
      icon={Notification01Icon}
      title={t("notifications.notices.emptyTitle")}
      message={t("notifications.notices.emptyMessage")}
    />
  );
  return (
    <Screen>
      <ScreenHeader
        title={t("notifications.notices.title")}
        actions={unreadNotices.length > 0 && markAllButton}
      />
      <SyncBanner />
      <RowList
        data={notices}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <NoticeRow notice={item} now={now} onPress={openNotice} />}
        ItemSeparatorComponent={RowDivider}
        ListEmptyComponent={isLoaded ? emptyState : <ListSkeleton />}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        {...pullToRefresh}
      />
    </Screen>
  );
}

function RowDivider(): ReactElement {
  return <Divider inset="text" />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, width: "100%", maxWidth: sizes.maxContentWidth, alignSelf: "center" },
});
