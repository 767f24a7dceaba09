import type { AttachmentRef } from "@/api/generated/types.gen";
import type { RootState } from "@/sync/store";
import { selectDocuments, selectRecords } from "@/sync/views/row-selectors";

/** Undefined while the attachment's row is not on the device. */
export function selectAttachmentTitle(
  state: RootState,
  { kind, refId }: AttachmentRef,
): string | undefined {
  return kind === "document"
    ? selectDocuments(state).get(refId)?.name
    : selectRecords(state).get(refId)?.title;
}
