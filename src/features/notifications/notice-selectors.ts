import { createSelector } from "@reduxjs/toolkit";

import { selectNotifications } from "@/sync/views/row-selectors";

/** Newest first. New assignments are left out because Inbox lists them. */
export const selectNotices = createSelector([selectNotifications], (notifications) =>
  [...notifications.values()]
    .filter(({ type }) => type === "notice")
    .sort((first, second) => (first.receivedAt < second.receivedAt ? 1 : -1)),
);

export const selectUnreadNotices = createSelector([selectNotices], (notices) =>
  notices.filter(({ read }) => !read),
);
