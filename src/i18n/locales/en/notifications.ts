export const notifications = {
  channelName: "Assignments and notices",
  events: {
    assigned: "New assignment",
    taskCompleted: "Task completed",
    taskRejected: "Task rejected",
    assignmentForwarded: "Assignment forwarded",
    assignmentWithdrawn: "Assignment withdrawn",
    versionConflict: "Your edit was saved as an extra version",
    announcement: "Notice",
  },
  versionConflictHint: "Someone else changed the document meanwhile. Both versions are kept.",
  summary: {
    assignment_one: "{{count}} new assignment",
    assignment_other: "{{count}} new assignments",
    notice_one: "{{count}} new notice",
    notice_other: "{{count}} new notices",
  },
  reminderTitle: { hour: "Due in an hour", day: "Due in 24 hours" },
  notices: {
    title: "Notices",
    unreadTitle_one: "Notices, {{count}} unread",
    unreadTitle_other: "Notices, {{count}} unread",
    unread: "Unread",
    markAllRead: "Mark all as read",
    emptyTitle: "No notices",
    emptyMessage: "The results of your tasks and company announcements appear here.",
  },
  permission: {
    title: "Notifications are off.",
    message: "You will see new assignments only when you open Paraph.",
    turnOn: "Turn on",
  },
  settings: {
    title: "Notifications",
    assignments: "New assignments",
    notices: "Notices",
    noticesHint: "Results of your tasks and announcements",
    reminder: "Deadline reminder",
    reminderOptions: { off: "No reminder", hour: "An hour before", day: "A day before" },
    deliveryHint:
      "Alerts arrive at once while Paraph is open. When it is closed, the phone checks for them from time to time, at most every 15 minutes.",
  },
} as const;
