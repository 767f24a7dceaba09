import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { AppStateProvider, useAdapters, useSyncClient } from "@/state/app-state-provider";
import { IsCoveredContext } from "@/ui/use-is-presented";
import { WindowOverlay } from "@/ui/window-overlay";

import { LockLayout } from "./lock-layout";
import { LockScreen } from "./lock-screen";
import { useLockPolicy } from "./lock-setting";
import { createLockTimer } from "./lock-timer";
import { PasscodeRequiredScreen } from "./passcode-required-screen";
import { useIsPasscodeMissing } from "./use-is-passcode-missing";
import { useLockState } from "./use-lock-state";

/** The screens stay mounted under the lock, so sync, navigation and typed text are unaffected. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const adapters = useAdapters();
  const client = useSyncClient();
  const [timer] = useState(() => createLockTimer(adapters.clock, adapters.filePicker));
  const [screenAdapters] = useState(() => ({ ...adapters, filePicker: timer.filePicker }));
  const policy = useLockPolicy();
  const isEnabled = policy !== "off";
  const { isLocked, isAppActive, unlockApp } = useLockState(isEnabled, timer);
  const needsPasscode = useIsPasscodeMissing() && policy === "required";
  const isBlocked = isLocked || needsPasscode;
  const isCovered = isBlocked || (isEnabled && !isAppActive);

  useEffect(() => {
    adapters.screenPrivacy.setContentHidden(isEnabled).catch(adapters.crashReporter.reportError);
  }, [adapters, isEnabled]);

  useEffect(() => {
    if (isBlocked) Keyboard.dismiss();
  }, [isBlocked]);

  function renderCover(): ReactElement {
    if (needsPasscode) return <PasscodeRequiredScreen />;
    if (isLocked) return <LockScreen isAppActive={isAppActive} onUnlock={unlockApp} />;
    return <LockLayout />;
  }

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isBlocked}
        style={[styles.content, isBlocked && styles.hiddenContent]}
      >
        <AppStateProvider adapters={screenAdapters} client={client}>
          <IsCoveredContext value={isCovered}>{children}</IsCoveredContext>
        </AppStateProvider>
      </View>
      {isCovered && <WindowOverlay>{renderCover()}</WindowOverlay>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // Android shows the overlay's window a few frames after the content.
  hiddenContent: { opacity: 0, pointerEvents: "none" },
});
