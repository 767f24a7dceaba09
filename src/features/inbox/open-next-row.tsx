import ArrowRightDoubleIcon from "@hugeicons/core-free-icons/ArrowRightDoubleIcon";
import type { ReactElement } from "react";

import { useShowError } from "@/features/sync-status/use-show-error";
import { useTranslation } from "@/i18n";
import { useStoredValue } from "@/state/use-stored-value";
import { Divider } from "@/ui/divider";
import { SwitchRow } from "@/ui/switch-row";

import { opensNextAssignmentValue } from "./inbox-settings";

export function OpenNextRow(): ReactElement {
  const { t } = useTranslation();
  const showError = useShowError();
  const [isOn, setIsOn] = useStoredValue(opensNextAssignmentValue);
  return (
    <>
      <SwitchRow
        icon={ArrowRightDoubleIcon}
        title={t("inbox.openNext")}
        subtitle={t("inbox.openNextHint")}
        isOn={isOn}
        onChange={(value) => setIsOn(value).catch(showError)}
      />
      <Divider inset="margin" />
    </>
  );
}
