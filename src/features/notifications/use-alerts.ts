import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect } from "react";
import { AppState } from "react-native";

import { useTranslation } from "@/i18n";
import { useAdapters, useAppSelector, useSyncClient } from "@/state/app-state-provider";
import { selectAssignments } from "@/sync/views/row-selectors";

import { createPushHandler } from "./handle-push-message";
import { notificationSettingsValue } from "./notification-settings";
import { getTargetHref, notificationTargetSchema } from "./notification-target";
import { postNewAlerts } from "./post-alerts";
import { updateRemindersAndBadge } from "./reminders-and-badge";
import { PERMISSION_QUERY_KEY } from "./use-notification-permission";

/** Runs the alerts of a signed-in user while the app has its screens mounted. */
export function useAlerts(): void {
  usePushChannel();
  useSystemRegistration();
  useRemindersAndBadge();
  useNotificationTaps();
}

function usePushChannel(): void {
  const adapters = useAdapters();
  const client = useSyncClient();
  const hasSession = useAppSelector((state) => state.syncStatus.problem !== "sessionExpired");

  useEffect(() => {
    if (!hasSession) return undefined;
    const channel = adapters.createPushChannel(client.readConnection);
    const handleMessage = createPushHandler({ client, adapters });
    const removeHandler = channel.onMessage(
      (message) => void handleMessage(message).catch(adapters.crashReporter.reportError),
    );
    // A socket does not survive suspension or a change of network, and may not report that.
    const removeNetworkListener = adapters.network.addChangeListener(
      ({ isConnected }) => isConnected && channel.register(),
    );
    const subscription = AppState.addEventListener(
      "change",
      (appState) => appState === "active" && channel.register(),
    );
    channel.register();
    return () => {
      subscription.remove();
      removeNetworkListener();
      removeHandler();
      channel.unregister();
    };
  }, [adapters, client, hasSession]);
}

function useSystemRegistration(): void {
  const adapters = useAdapters();
  const client = useSyncClient();
  const queryClient = useQueryClient();
  const channelName = useTranslation().t("notifications.channelName");

  useEffect(() => {
    const { notifier, backgroundSync, crashReporter } = adapters;
    async function registerWithSystem(): Promise<void> {
      await client.load();
      await Promise.all([
        postNewAlerts({ client, adapters }),
        backgroundSync.register(),
        notifier.setChannelName(channelName),
      ]);
      if ((await notifier.getPermission()) === "undetermined") {
        queryClient.setQueryData(PERMISSION_QUERY_KEY, await notifier.requestPermission());
        await updateRemindersAndBadge({ client, adapters });
      }
    }
    registerWithSystem().catch(crashReporter.reportError);

    const removePullListener = client.onPullComplete(() => postNewAlerts({ client, adapters }));
    const removeSignOutListener = client.onSignOut(async () => {
      await Promise.all([notifier.clearAll(), backgroundSync.unregister()]);
    });
    return () => {
      removePullListener();
      removeSignOutListener();
    };
  }, [adapters, client, queryClient, channelName]);
}

function useRemindersAndBadge(): void {
  const adapters = useAdapters();
  const client = useSyncClient();
  const assignments = useAppSelector(selectAssignments);
  const settings = useAppSelector(notificationSettingsValue.selectValue);

  useEffect(() => {
    updateRemindersAndBadge({ client, adapters }).catch(adapters.crashReporter.reportError);
  }, [adapters, client, assignments, settings]);
}

function useNotificationTaps(): void {
  const { notifier } = useAdapters();

  useEffect(
    () =>
      notifier.addTapListener((data) => {
        const target = notificationTargetSchema.safeParse(data);
        if (target.success) router.navigate(getTargetHref(target.data));
      }),
    [notifier],
  );
}
