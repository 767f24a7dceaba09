import { z } from "zod";

import { useReportError } from "@/features/sync-status/use-show-error";
import { useStoredValue } from "@/state/use-stored-value";
import { defineStoredValue } from "@/sync/stored-values/definitions";

const MAX_RECENT_COUNT = 8;

const recentEmployeeIdsValue = defineStoredValue({
  key: "recentEmployeeIds",
  scope: "account",
  schema: z.array(z.string()),
  defaultValue: [],
});

export function useRecentEmployees(): { recentIds: string[]; addRecentId: (id: string) => void } {
  const reportError = useReportError();
  const [recentIds, setRecentIds] = useStoredValue(recentEmployeeIdsValue);
  return {
    recentIds,
    addRecentId(id) {
      setRecentIds([...new Set([id, ...recentIds])].slice(0, MAX_RECENT_COUNT)).catch(reportError);
    },
  };
}
