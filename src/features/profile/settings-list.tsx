import LockPasswordIcon from "@hugeicons/core-free-icons/LockPasswordIcon";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { StorageRow } from "@/features/files/storage-row";
import { OpenNextRow } from "@/features/inbox/open-next-row";
import { NotificationsRow } from "@/features/notifications/notifications-row";
import { AppLockRow } from "@/features/security/app-lock-row";
import { CertificatesRow } from "@/features/signing/certificates-row";
import { useTranslation } from "@/i18n";
import { SettingsRow } from "@/ui/settings-row";

import { LanguageRow, ThemeRow } from "./preference-rows";
import { SignOutRow } from "./sign-out-row";

export function SettingsList(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <NotificationsRow />
      <CertificatesRow />
      <AppLockRow />
      <LanguageRow />
      <ThemeRow />
      <StorageRow />
      <OpenNextRow />
      <SettingsRow
        icon={LockPasswordIcon}
        label={t("profile.password.title")}
        onPress={() => router.navigate("/settings/password")}
      />
      <SignOutRow />
    </>
  );
}
