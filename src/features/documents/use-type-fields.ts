import type { DocumentTypeField } from "@/api/generated/types.gen";
import { useAppSelector } from "@/state/app-state-provider";
import { selectDocumentTypes } from "@/sync/views/row-selectors";

const NO_FIELDS: readonly DocumentTypeField[] = [];

export function useTypeFields(typeId: string): readonly DocumentTypeField[] {
  return useAppSelector((state) => selectDocumentTypes(state).get(typeId)?.fields ?? NO_FIELDS);
}
