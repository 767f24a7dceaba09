import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { useAppSelector } from "@/state/app-state-provider";
import { selectAccount } from "@/sync/session/account-slice";
import { useIsMotionReduced } from "@/ui/use-is-motion-reduced";

import { ScreenErrorBoundary } from "./error-boundaries";
import { SessionEffects } from "./session-effects";

/** From iOS 26 a swipe anywhere goes back, which would compete with panning and selecting. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

/** A route that is missing here would open without an account, so every route is listed. */
export function RootNavigator(): ReactElement {
  const hasInitialSync = useAppSelector((state) => Boolean(selectAccount(state)?.lastSyncAt));
  const isMotionReduced = useIsMotionReduced();
  return (
    <>
      <Stack
        unstable_screenErrorBoundary={ScreenErrorBoundary}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? "fade" : "default" }}
      >
        <Stack.Protected guard={hasInitialSync}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="task/[id]" />
          <Stack.Screen name="task/new" />
          <Stack.Screen name="send" />
          <Stack.Screen name="directories" />
          <Stack.Screen name="record/[id]" />
          <Stack.Screen name="notices" />
          <Stack.Screen name="settings/notifications" />
          <Stack.Screen name="settings/certificates" />
          <Stack.Screen name="document/[id]/index" />
          <Stack.Screen name="document/[id]/fields" />
          <Stack.Screen name="document/new" />
          <Stack.Screen name="document/[id]/view" options={EDGE_SWIPE_OPTIONS} />
          <Stack.Screen name="document/[id]/edit" options={EDGE_SWIPE_OPTIONS} />
          <Stack.Screen name="settings/storage" />
          <Stack.Screen name="assignment/[id]" />
          <Stack.Screen name="settings/app-lock" />
          <Stack.Screen name="settings/password" />
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="+not-found" />
        </Stack.Protected>
        <Stack.Protected guard={!hasInitialSync}>
          <Stack.Screen name="connect" />
        </Stack.Protected>
      </Stack>
      {hasInitialSync && <SessionEffects />}
    </>
  );
}
