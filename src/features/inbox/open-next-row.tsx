import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { useStoredValue } from "@/state/use-stored-value";
import { useShowSnackbar } from "@/ui/snackbar";
import { SwitchRow } from "@/ui/switch-row";

import { opensNextAssignmentValue } from "./inbox-settings";

export function OpenNextRow(): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const [isOn, setIsOn] = useStoredValue(opensNextAssignmentValue);
  return (
    <SwitchRow
      title={t("inbox.openNext")}
      subtitle={t("inbox.openNextHint")}
      isOn={isOn}
      onChange={(value) =>
        setIsOn(value).catch(() => showSnackbar({ message: t("common.saveFailed") }))
      }
    />
  );
}
