import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState, Linking } from "react-native";

import { useAdapters } from "@/state/app-state-provider";

export const PERMISSION_QUERY_KEY = ["notificationPermission"];

type PermissionAccess = {
  isDenied: boolean;
  /** Shows the system's dialog when it may still appear, and opens the app's settings otherwise. */
  requestPermission: () => void;
};

export function useNotificationPermission(): PermissionAccess {
  const { notifier, crashReporter } = useAdapters();
  const { data: permission, refetch } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifier.getPermission(),
  });

  // The user changes the permission in the system's settings, outside the app.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => void refetch());
    return () => subscription.remove();
  }, [refetch]);

  async function requestPermission(): Promise<void> {
    if ((await notifier.requestPermission()) === "denied") await Linking.openSettings();
    await refetch();
  }

  return {
    isDenied: permission === "denied",
    requestPermission: () => void requestPermission().catch(crashReporter.reportError),
  };
}
