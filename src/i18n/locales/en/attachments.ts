export const attachments = {
  title: "Attachments",
  version: "version {{number}}",
  notArrived: "Not on this device yet",
  kinds: { document: "Document", record: "Directory record" },
  picker: {
    search: "Name or number",
    source: "Attach from",
    documents: "Documents",
    noDocuments: "No documents found",
    noDocumentsHint: "Search by name, number or author.",
    limit: "A task can have up to {{limit}} attachments.",
  },
} as const;
