import File02Icon from "@hugeicons/core-free-icons/File02Icon";
import InboxIcon from "@hugeicons/core-free-icons/InboxIcon";
import Search01Icon from "@hugeicons/core-free-icons/Search01Icon";
import Task01Icon from "@hugeicons/core-free-icons/Task01Icon";
import UserCircleIcon from "@hugeicons/core-free-icons/UserCircleIcon";

import type { TFunction } from "@/i18n";
import type { Tab } from "@/ui/tab-bar";

export function listTabs(t: TFunction): Tab[] {
  return [
    { name: "index", label: t("shell.tabs.inbox"), icon: InboxIcon },
    { name: "tasks", label: t("shell.tabs.tasks"), icon: Task01Icon },
    { name: "documents", label: t("shell.tabs.documents"), icon: File02Icon },
    { name: "search", label: t("shell.tabs.search"), icon: Search01Icon },
    { name: "profile", label: t("shell.tabs.profile"), icon: UserCircleIcon },
  ];
}
