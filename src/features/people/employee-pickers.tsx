import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { Button } from "@/ui/button";
import { FullScreenModal } from "@/ui/full-screen-modal";

import { EmployeeList } from "./employee-list";

type PickerProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  excludedIds?: readonly string[];
};

/** Closes itself once the user has chosen one employee. */
export function EmployeePicker({
  excludedIds,
  onChoose,
  ...modalProps
}: PickerProps & { onChoose: (employeeId: string) => void }): ReactElement {
  return (
    <FullScreenModal {...modalProps}>
      <EmployeeList
        excludedIds={excludedIds}
        onPress={(id) => {
          modalProps.onClose();
          onChoose(id);
        }}
      />
    </FullScreenModal>
  );
}

type MultiplePickerProps = PickerProps & {
  selectedIds: readonly string[];
  /** Receives the ids in the order in which they were ticked, on every tick. */
  onChange: (employeeIds: string[]) => void;
};

export function MultipleEmployeePicker({
  excludedIds,
  selectedIds,
  onChange,
  ...modalProps
}: MultiplePickerProps): ReactElement {
  const { t } = useTranslation();
  const count = selectedIds.length;

  function toggleEmployee(id: string): void {
    const otherIds = selectedIds.filter((selectedId) => selectedId !== id);
    onChange(otherIds.length < count ? otherIds : [...selectedIds, id]);
  }

  return (
    <FullScreenModal
      {...modalProps}
      actions={
        <Button
          variant="text"
          label={count > 0 ? `${t("common.done")} · ${count}` : t("common.done")}
          onPress={modalProps.onClose}
        />
      }
    >
      <EmployeeList excludedIds={excludedIds} selectedIds={selectedIds} onPress={toggleEmployee} />
    </FullScreenModal>
  );
}
