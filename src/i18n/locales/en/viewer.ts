export const viewer = {
  openExternally: "Open in another app",
  openFailed: "Another app could not be opened.",
  editContent: "Edit content",
  olderVersion: "This is version {{number}}. A newer one exists.",
  showLatest: "Show latest",
  omittedContent: "Some drawings or embedded objects are not shown here. Another app shows them.",
  openOriginal: "Open",
  pageNumber: "{{pageNumber}} of {{pageCount}}",
  pageLabel: "Page {{pageNumber}} of {{pageCount}}",
  notFound: {
    title: "Document not found",
    message: "It was deleted, or you no longer have access to it.",
  },
  download: {
    progress: "{{received}} of {{total}}",
    notDownloaded: "File not downloaded",
    offline: "You are offline. The file will open here once the connection returns.",
    download: "Download",
  },
  problem: {
    empty: { title: "The file is empty", message: "This version has no content." },
    corrupt: {
      title: "The file cannot be shown",
      message:
        "It is damaged or is not in the format that its name suggests. Another app may still open it.",
    },
    unsupported: {
      title: "No preview for this format",
      message: "The file is on this device. Open it in an app that reads it.",
    },
    tooLarge: {
      title: "The text is too long to show",
      message: "Texts larger than 2 MB open in another app.",
    },
  },
  password: {
    title: "This PDF needs a password",
    label: "Document password",
    wrong: "Wrong password. Try again.",
    open: "Open",
  },
  encoding: {
    title: "Choose the encoding",
    message: "This file is not in UTF-8. Choose the option whose text reads correctly.",
    invalid: "The file is not in this encoding",
    current: "Read as {{encoding}}",
    change: "Change",
  },
} as const;
