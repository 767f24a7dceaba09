import Logout01Icon from "@hugeicons/core-free-icons/Logout01Icon";
import { useState, type ReactElement } from "react";

import { useShowError } from "@/features/sync-status/use-show-error";
import { useTranslation } from "@/i18n";
import { useAppSelector, useSyncClient } from "@/state/app-state-provider";
import { selectUnsyncedItems } from "@/sync/outbox/outbox-selectors";
import { ConfirmDialog } from "@/ui/confirm-dialog";
import { ErrorText } from "@/ui/field";
import { SettingsRow } from "@/ui/settings-row";

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const client = useSyncClient();
  const showError = useShowError();
  const unsyncedCount = useAppSelector((state) => selectUnsyncedItems(state).length);
  const [step, setStep] = useState<"idle" | "confirming" | "signingOut">("idle");

  async function signOut(): Promise<void> {
    setStep("signingOut");
    await client.signOut().catch(showError);
    setStep("idle");
  }

  return (
    <>
      <SettingsRow
        icon={Logout01Icon}
        label={t("profile.signOut.label")}
        isDestructive
        onPress={() => setStep("confirming")}
      />
      <ConfirmDialog
        isOpen={step !== "idle"}
        isLoading={step === "signingOut"}
        isDestructive
        title={t("profile.signOut.title")}
        message={t("profile.signOut.message")}
        confirmLabel={t(
          unsyncedCount > 0 ? "profile.signOut.confirmLoss" : "profile.signOut.confirm",
        )}
        onConfirm={() => void signOut()}
        onCancel={() => setStep("idle")}
      >
        {unsyncedCount > 0 && (
          <ErrorText message={t("profile.signOut.unsynced", { count: unsyncedCount })} />
        )}
      </ConfirmDialog>
    </>
  );
}
