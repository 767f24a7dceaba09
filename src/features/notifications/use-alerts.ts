import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { useDeferredValue, useEffect } from "react";

import { openTab } from "@/features/sync-status/open-tab";
import { useTranslation } from "@/i18n";
import { useAdapters, useAppSelector, useSyncClient } from "@/state/app-state-provider";
import { selectAssignments } from "@/sync/views/row-selectors";

import { notificationSettingsValue } from "./notification-settings";
import { getTargetHref, notificationTargetSchema } from "./notification-target";
import { postNewAlerts } from "./post-alerts";
import { updateRemindersAndBadge } from "./reminders-and-badge";
import { PERMISSION_QUERY_KEY } from "./use-notification-permission";
import { usePushChannel } from "./use-push-channel";

/** Runs the alerts of a signed-in user while the app has its screens mounted. */
export function useAlerts(): void {
  usePushChannel();
  useSystemRegistration();
  useRemindersAndBadge();
  useNotificationTaps();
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
  // Deferred, so that a decision reaches the screen before the reminders are compared.
  const assignments = useDeferredValue(useAppSelector(selectAssignments));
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
        if (!target.success) return;
        if (target.data.screen === "inbox") openTab("/");
        else router.navigate(getTargetHref(target.data));
      }),
    [notifier],
  );
}
