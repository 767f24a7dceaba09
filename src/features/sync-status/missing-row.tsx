import CloudOffIcon from "@hugeicons/core-free-icons/CloudOffIcon";
import FileNotFoundIcon from "@hugeicons/core-free-icons/FileNotFoundIcon";
import { type ReactElement, useEffect, useState } from "react";

import { useTranslation } from "@/i18n";
import { useSyncClient } from "@/state/app-state-provider";
import { EmptyState } from "@/ui/empty-state";
import { DetailSkeleton } from "@/ui/skeleton";

type Texts = { title: string; message: string };

type MissingRowProps = {
  notSynced: Texts;
  notFound: Texts & { action: { label: string; onPress: () => void } };
};

/** A notification can open a row before it has synced, so this pulls before it says "not found". */
export function MissingRow({ notSynced, notFound }: MissingRowProps): ReactElement {
  const { t } = useTranslation();
  const client = useSyncClient();
  const [phase, setPhase] = useState<"syncing" | "notSynced" | "notFound">("syncing");

  useEffect(() => {
    if (phase === "notSynced") return client.onPullComplete(() => setPhase("notFound"));
    if (phase === "syncing")
      void client
        .requestSync("push")
        .then((outcome) => setPhase(outcome === "synced" ? "notFound" : "notSynced"));
    return undefined;
  }, [client, phase]);

  if (phase === "syncing") return <DetailSkeleton />;
  if (phase === "notFound")
    return <EmptyState {...notFound} icon={FileNotFoundIcon} tone="neutral" />;
  const retryAction = { label: t("common.retry"), onPress: () => setPhase("syncing") };
  return <EmptyState {...notSynced} icon={CloudOffIcon} tone="neutral" action={retryAction} />;
}
