export const shell = {
  tabs: {
    inbox: "Inbox",
    tasks: "Tasks",
    documents: "Documents",
    search: "Search",
    profile: "Profile",
  },
  backToInbox: "Back to Inbox",
  notFound: {
    title: "Nothing here",
    message: "This link does not lead to a screen in Paraph.",
  },
  crash: {
    title: "Something went wrong",
    message: "Your saved work is safe on this device.",
  },
  storageFailure: {
    title: "Could not open your data",
    message: "Nothing was deleted. Free up some space or restart the device, then try again.",
  },
} as const;
