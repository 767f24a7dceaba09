import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useAlerts } from "@/features/notifications/use-alerts";

/** Runs what the app does in the background of every screen, from the initial sync to sign-out. */
export function SessionEffects(): null {
  const queryClient = useQueryClient();
  // The next account must not see this one's search results or cards.
  useEffect(() => () => queryClient.clear(), [queryClient]);
  useAlerts();
  return null;
}
