import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { selectEmployees } from "@/sync/views/row-selectors";

/** Returns a lookup that also names an employee whose row has not arrived or was removed. */
export function useEmployeeNames(): (employeeId: string) => string {
  const { t } = useTranslation();
  const employees = useAppSelector(selectEmployees);
  return (employeeId) => employees.get(employeeId)?.name ?? t("people.unknown");
}
