import InformationCircleIcon from "@hugeicons/core-free-icons/InformationCircleIcon";
import RefreshIcon from "@hugeicons/core-free-icons/RefreshIcon";
import Timer02Icon from "@hugeicons/core-free-icons/Timer02Icon";
import ViewOffSlashIcon from "@hugeicons/core-free-icons/ViewOffSlashIcon";
import type { ReactElement } from "react";

import { useShowError } from "@/features/sync-status/use-show-error";
import { useTranslation } from "@/i18n";
import { useAdapters } from "@/state/app-state-provider";
import { useStoredValue } from "@/state/use-stored-value";
import { Banner } from "@/ui/banner";
import { Card } from "@/ui/card";
import { ScreenHeader } from "@/ui/headers";
import { ListRow } from "@/ui/list-row";
import { Screen } from "@/ui/screen";
import { ScreenBody } from "@/ui/screen-body";
import { Section } from "@/ui/section";
import { SwitchRow } from "@/ui/switch-row";
import { IconTile } from "@/ui/tiles";

import { appLockValue, useLockPolicy } from "./lock-setting";
import { openPasscodeSettings } from "./passcode-settings";
import { useIsPasscodeMissing } from "./use-is-passcode-missing";

const EFFECTS = [
  { name: "timeout", icon: Timer02Icon },
  { name: "appSwitcher", icon: ViewOffSlashIcon },
  { name: "sync", icon: RefreshIcon },
] as const;

export function AppLockScreen(): ReactElement {
  const { t } = useTranslation();
  const { biometrics } = useAdapters();
  const showError = useShowError();
  const policy = useLockPolicy();
  const isPasscodeMissing = useIsPasscodeMissing();
  const [, setIsChosen] = useStoredValue(appLockValue);

  async function changeLock(isOn: boolean): Promise<void> {
    const outcome = await biometrics.authenticate(t("security.changePrompt"));
    if (outcome === "authenticated" || (outcome === "noPasscode" && !isOn)) await setIsChosen(isOn);
  }

  return (
    <Screen>
      <ScreenHeader title={t("security.title")} />
      <ScreenBody>
        {isPasscodeMissing && (
          <Banner
            icon={InformationCircleIcon}
            tone="warning"
            message={t("security.noPasscode")}
            action={{
              label: t("security.setPasscode"),
              onPress: () => void openPasscodeSettings().catch(showError),
            }}
          />
        )}
        <Card>
          <SwitchRow
            title={t("security.switchLabel")}
            subtitle={t(policy === "required" ? "security.required" : "security.switchHint")}
            isOn={policy !== "off"}
            isDisabled={policy === "required" || (isPasscodeMissing && policy === "off")}
            onChange={(isOn) => void changeLock(isOn).catch(showError)}
          />
        </Card>
        <Section title={t("security.effectsTitle")}>
          <Card>
            {EFFECTS.map(({ name, icon }) => (
              <ListRow
                key={name}
                leading={<IconTile icon={icon} />}
                title={t(`security.effects.${name}.title`)}
                subtitle={t(`security.effects.${name}.message`)}
              />
            ))}
          </Card>
        </Section>
      </ScreenBody>
    </Screen>
  );
}
