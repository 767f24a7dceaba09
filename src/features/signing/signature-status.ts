import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import CloudUploadIcon from "@hugeicons/core-free-icons/CloudUploadIcon";
import HelpCircleIcon from "@hugeicons/core-free-icons/HelpCircleIcon";
import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";

import type { LocalDocument } from "@/sync/views/local-rows";

export type LocalSignature = LocalDocument["signatures"][number];

export const SIGNATURE_MARKS = {
  pending: { icon: CloudUploadIcon, tone: "neutral" },
  valid: { icon: Tick02Icon, tone: "success" },
  unchecked: { icon: HelpCircleIcon, tone: "warning" },
  invalid: { icon: AlertCircleIcon, tone: "danger" },
} as const;

export function getSignatureStatus({ file, valid }: LocalSignature): keyof typeof SIGNATURE_MARKS {
  if (file === null) return "pending";
  if (valid === null) return "unchecked";
  return valid ? "valid" : "invalid";
}

export function hasNewerVersion(document: LocalDocument, signature: LocalSignature): boolean {
  return document.versions.at(-1)?.id !== signature.versionId;
}
