import { languageSetting } from "@/features/connect/language-setting";
import { i18n } from "@/i18n";

import { type AlertContext, postNewAlerts } from "./post-alerts";
import { updateRemindersAndBadge } from "./reminders-and-badge";

/** The background task: it runs with no view mounted. Resolves with whether the sync completed. */
export async function runBackgroundSync(context: AlertContext): Promise<boolean> {
  const { client } = context;
  const outcome = await client.requestSync("background");
  await i18n.changeLanguage(client.storedValues.getValue(languageSetting));
  if (outcome === "deviceWiped") await context.adapters.notifier.clearAll();
  if (outcome !== "synced") return false;
  await postNewAlerts(context);
  await updateRemindersAndBadge(context);
  await client.files.prefetchFiles();
  return true;
}
