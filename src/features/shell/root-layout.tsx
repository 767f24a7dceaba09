import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { AppLockGate } from "@/features/security/app-lock-gate";
import { useAdapters, useAppSelector } from "@/state/app-state-provider";
import { selectSyncStatus } from "@/sync/engine/sync-status-slice";
import { SheetWindowContext } from "@/ui/sheet-presenter";
import { SideInsets } from "@/ui/side-insets";
import { SnackbarHost } from "@/ui/snackbar";

import { StorageFailureScreen } from "./failure-screens";
import { PreferencesProvider } from "./preferences-provider";
import { QueryProvider } from "./query-provider";
import { RootNavigator } from "./root-navigator";
import { useSyncTriggers } from "./use-sync-triggers";

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactElement | null {
  const loadPhase = useAppSelector((state) => selectSyncStatus(state).loadPhase);
  const isReady = loadPhase !== "loading";
  const adapters = useAdapters();
  useSyncTriggers();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  // Mounting the navigator before the account is known would redirect a deep link to Connect.
  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PreferencesProvider>
          <QueryProvider>
            <SnackbarHost>
              <SideInsets>
                {loadPhase === "failed" ? (
                  <StorageFailureScreen />
                ) : (
                  <AppLockGate>
                    <SheetWindowContext value={adapters}>
                      <RootNavigator />
                    </SheetWindowContext>
                  </AppLockGate>
                )}
              </SideInsets>
            </SnackbarHost>
          </QueryProvider>
        </PreferencesProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
