import type { ReactElement } from "react";

import { useEmployeeNames } from "@/features/people/use-employee-names";
import { useTranslation } from "@/i18n";
import { useFormatters } from "@/i18n/formatters";
import { useAppSelector } from "@/state/app-state-provider";
import { useNow } from "@/state/use-now";
import { selectAccount } from "@/sync/session/account-slice";
import type { LocalTask } from "@/sync/views/local-rows";
import { Section } from "@/ui/section";
import { Timeline } from "@/ui/timeline";

import { buildRouteEntries } from "./route-entries";

export function RouteHistory({ task }: { task: LocalTask }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const now = useNow();
  const getName = useEmployeeNames();
  const userId = useAppSelector((state) => selectAccount(state)?.id);
  const formatDate = (date: string): string => formatDateTime(date, now);
  return (
    <Section title={t("taskRoute.history")}>
      <Timeline entries={buildRouteEntries(task, { t, userId, getName, formatDate })} />
    </Section>
  );
}
