import Book02Icon from "@hugeicons/core-free-icons/Book02Icon";
import Certificate01Icon from "@hugeicons/core-free-icons/Certificate01Icon";
import Clock01Icon from "@hugeicons/core-free-icons/Clock01Icon";
import DashboardSquare01Icon from "@hugeicons/core-free-icons/DashboardSquare01Icon";
import File02Icon from "@hugeicons/core-free-icons/File02Icon";
import Key01Icon from "@hugeicons/core-free-icons/Key01Icon";
import SmartPhone01Icon from "@hugeicons/core-free-icons/SmartPhone01Icon";
import UserGroupIcon from "@hugeicons/core-free-icons/UserGroupIcon";

import { common } from "./common.messages.js";

export const SECTIONS = [
  { path: "", label: common.overview, icon: DashboardSquare01Icon },
  { path: "employees", label: common.employees, icon: UserGroupIcon },
  { path: "devices", label: common.devices, icon: SmartPhone01Icon },
  { path: "certificates", label: common.certificates, icon: Certificate01Icon },
  { path: "directories", label: common.directories, icon: Book02Icon },
  { path: "document-types", label: common.documentTypes, icon: File02Icon },
  { path: "api-keys", label: common.apiKeys, icon: Key01Icon },
  { path: "audit", label: common.auditLog, icon: Clock01Icon },
];

export function getSectionPath(path: string): string {
  return path.split("/")[0];
}
