import type { ReactElement } from "react";

import { useShowError } from "@/features/sync-status/use-show-error";
import { useTranslation } from "@/i18n";
import { useStoredValue } from "@/state/use-stored-value";
import { Card } from "@/ui/card";
import { RadioRow } from "@/ui/choice-rows";
import { ScreenHeader } from "@/ui/headers";
import { Screen } from "@/ui/screen";
import { FormBody } from "@/ui/screen-body";
import { Section } from "@/ui/section";
import { SwitchRow } from "@/ui/switch-row";
import { Text } from "@/ui/text";

import {
  type NotificationSettings,
  notificationSettingsValue,
  REMINDER_OPTIONS,
} from "./notification-settings";
import { PermissionBanner } from "./permission-notice";

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const showError = useShowError();
  const [settings, setSettings] = useStoredValue(notificationSettingsValue);
  const { isEnabledByType } = settings;

  function changeSettings(change: Partial<NotificationSettings>): void {
    setSettings({ ...settings, ...change }).catch(showError);
  }

  return (
    <Screen>
      <ScreenHeader title={t("notifications.settings.title")} />
      <FormBody>
        <PermissionBanner />
        <Card>
          <SwitchRow
            title={t("notifications.settings.assignments")}
            isOn={isEnabledByType.assignment}
            onChange={(assignment) =>
              changeSettings({ isEnabledByType: { ...isEnabledByType, assignment } })
            }
          />
          <SwitchRow
            title={t("notifications.settings.notices")}
            subtitle={t("notifications.settings.noticesHint")}
            isOn={isEnabledByType.notice}
            onChange={(notice) =>
              changeSettings({ isEnabledByType: { ...isEnabledByType, notice } })
            }
          />
        </Card>
        <Section title={t("notifications.settings.reminder")}>
          <Card>
            {REMINDER_OPTIONS.map((reminder) => (
              <RadioRow
                key={reminder}
                title={t(`notifications.settings.reminderOptions.${reminder}`)}
                isChecked={settings.reminder === reminder}
                onPress={() => changeSettings({ reminder })}
              />
            ))}
          </Card>
        </Section>
        <Text variant="small" color="textSecondary">
          {t("notifications.settings.deliveryHint")}
        </Text>
      </FormBody>
    </Screen>
  );
}
