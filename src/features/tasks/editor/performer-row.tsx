import ArrowDown02Icon from "@hugeicons/core-free-icons/ArrowDown02Icon";
import ArrowUp02Icon from "@hugeicons/core-free-icons/ArrowUp02Icon";
import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { selectEmployees } from "@/sync/views/row-selectors";
import { Avatar } from "@/ui/avatar";
import { IconButton } from "@/ui/icon-button";
import { ListRow } from "@/ui/list-row";
import { Text } from "@/ui/text";

type PerformerRowProps = {
  employeeId: string;
  /** The position in a sequential route, or null where the order has no effect. */
  stepIndex: number | null;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
};

/** One arrow is enough for any order, and leaves room for the name on a narrow screen. */
export function PerformerRow(props: PerformerRowProps): ReactElement {
  const { employeeId, stepIndex, onMove, onRemove } = props;
  const { t } = useTranslation();
  const employee = useAppSelector((state) => selectEmployees(state).get(employeeId));
  const name = employee?.name ?? t("people.unknown");
  const isInactive = employee?.active === false;
  const isFirst = stepIndex === 0;
  return (
    <ListRow
      leading={
        stepIndex === null ? (
          <Avatar name={name} />
        ) : (
          <Text weight="medium" color="textSecondary" isTabular>
            {stepIndex + 1}
          </Text>
        )
      }
      title={name}
      subtitle={
        isInactive ? t("tasks.editor.inactive") : employee?.position || employee?.department
      }
      subtitleColor={isInactive ? "danger" : "textSecondary"}
      action={
        <>
          {stepIndex !== null && (
            <IconButton
              icon={isFirst ? ArrowDown02Icon : ArrowUp02Icon}
              iconSize={20}
              label={t(isFirst ? "tasks.editor.moveDown" : "tasks.editor.moveUp", { name })}
              onPress={() => onMove(isFirst ? 1 : stepIndex - 1)}
            />
          )}
          <IconButton
            icon={Cancel01Icon}
            iconSize={20}
            color="textSecondary"
            label={t("common.remove", { name })}
            onPress={onRemove}
          />
        </>
      }
    />
  );
}
