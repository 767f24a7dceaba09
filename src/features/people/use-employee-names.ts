import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { selectIsReplicaLoaded } from "@/sync/engine/sync-status-slice";
import { selectEmployees } from "@/sync/views/row-selectors";

/** Returns a lookup that also names an employee whose row has not arrived or was removed. */
export function useEmployeeNames(): (employeeId: string) => string {
  const { t } = useTranslation();
  const employees = useAppSelector(selectEmployees);
  const fallbackName = useAppSelector(selectIsReplicaLoaded) ? t("people.unknown") : "…";
  return (employeeId) => employees.get(employeeId)?.name ?? fallbackName;
}
