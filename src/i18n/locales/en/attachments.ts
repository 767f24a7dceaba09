export const attachments = {
  title: "Attachments",
  version: "version {{number}}",
  notArrived: "Not on this device yet",
  kinds: { document: "Document", record: "Directory record" },
} as const;
