import SquareUnlock02Icon from "@hugeicons/core-free-icons/SquareUnlock02Icon";
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { useAdapters } from "@/state/app-state-provider";
import { Button } from "@/ui/button";
import { ErrorText } from "@/ui/field";

import { LockLayout } from "./lock-layout";
import { useLockPolicy } from "./lock-setting";

type LockScreenProps = { isAppActive: boolean; onUnlock: () => void };

export function LockScreen({ isAppActive, onUnlock }: LockScreenProps): ReactElement {
  const { t } = useTranslation();
  const { biometrics, crashReporter } = useAdapters();
  const isRequired = useLockPolicy() === "required";
  const [hasFailed, setHasFailed] = useState(false);
  const hasPrompted = useRef(false);

  function requestUnlock(): void {
    biometrics.authenticate(t("security.unlockPrompt")).then(
      (outcome) => {
        // Only the owner can remove the device's passcode, and no prompt could succeed after that.
        if (outcome === "authenticated" || (outcome === "noPasscode" && !isRequired)) onUnlock();
      },
      (error: unknown) => {
        crashReporter.reportError(error);
        setHasFailed(true);
      },
    );
  }

  // Closing the system's prompt makes the app active again, so only the first activation prompts.
  const promptOnce = useEffectEvent(() => {
    if (!hasPrompted.current) requestUnlock();
    hasPrompted.current = true;
  });
  useEffect(() => {
    if (isAppActive) promptOnce();
  }, [isAppActive]);

  return (
    <LockLayout
      title={t("security.locked.title")}
      message={t("security.locked.message")}
      button={
        <Button icon={SquareUnlock02Icon} label={t("security.unlock")} onPress={requestUnlock} />
      }
    >
      {hasFailed && <ErrorText message={t("security.promptFailed")} />}
    </LockLayout>
  );
}
