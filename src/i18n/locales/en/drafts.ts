export const drafts = {
  writeFailed: "The draft is not saved. Free up some space on this device.",
  tooLong: "The text is too long to keep as a draft. Shorten it.",
  leaveTitle: "Leave without saving?",
  leaveMessage: "The draft is not saved, so your latest changes will be lost.",
  leave: "Leave",
} as const;
