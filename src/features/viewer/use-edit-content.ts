import { router } from "expo-router";

import type { LocalDocument } from "@/sync/views/local-rows";

export function canEditContent({ canEdit, isFormalized, status }: LocalDocument): boolean {
  return canEdit && !isFormalized && status !== "obsolete";
}

/** The one entry to editing. The edit screen picks the text editor or another app by format. */
export function useEditContent(document: LocalDocument): {
  isAvailable: boolean;
  startEditing: () => void;
} {
  return {
    isAvailable: canEditContent(document),
    startEditing: () =>
      router.navigate({ pathname: "/document/[id]/edit", params: { id: document.id } }),
  };
}
