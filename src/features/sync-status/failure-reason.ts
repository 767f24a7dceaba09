import type { TFunction } from "@/i18n";
import type { OutboxItem } from "@/sync/outbox/outbox-item";
import type { RootState } from "@/sync/store";
import { selectDocuments, selectEmployees } from "@/sync/views/row-selectors";

/** The translated reason, naming the document, employee or limit when the gateway gave one. */
export function selectFailureReason(state: RootState, item: OutboxItem, t: TFunction): string {
  const { documentId = "", employeeId = "", limit } = item.errorDetails;
  const document = selectDocuments(state).get(documentId);
  const employee = selectEmployees(state).get(employeeId);
  if (item.lastError === "document_changed" && document)
    return t("sync.documentChanged", { name: document.name });
  if (item.lastError === "performer_inactive" && employee)
    return t("sync.performerInactive", { name: employee.name });
  if (item.lastError === "limit_exceeded" && limit !== undefined)
    return t("sync.limitExceeded", { limit });
  return t(`errors.${item.lastError ?? "no_response"}`);
}
