import type { ReactElement } from "react";

import { useAppSelector } from "@/state/app-state-provider";
import { selectIsReplicaLoaded } from "@/sync/engine/sync-status-slice";
import { ScreenHeader } from "@/ui/headers";
import { Screen } from "@/ui/screen";
import { DetailSkeleton } from "@/ui/skeleton";

/** A form reads its initial values once, so it mounts only after the replica has loaded. */
export function ReplicaGate({ children }: { children: ReactElement }): ReactElement {
  const isLoaded = useAppSelector(selectIsReplicaLoaded);
  if (isLoaded) return children;
  return (
    <Screen>
      <ScreenHeader navigation="close" />
      <DetailSkeleton />
    </Screen>
  );
}
