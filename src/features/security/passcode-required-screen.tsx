import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { useAdapters } from "@/state/app-state-provider";
import { Button } from "@/ui/button";

import { LockLayout } from "./lock-layout";
import { openPasscodeSettings } from "./passcode-settings";

export function PasscodeRequiredScreen(): ReactElement {
  const { t } = useTranslation();
  const { crashReporter } = useAdapters();
  return (
    <LockLayout
      title={t("security.passcodeRequired.title")}
      message={t("security.passcodeRequired.message")}
      button={
        <Button
          label={t("security.openSettings")}
          onPress={() => void openPasscodeSettings().catch(crashReporter.reportError)}
        />
      }
    />
  );
}
