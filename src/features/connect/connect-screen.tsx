import type { ReactElement } from "react";

import { useAppSelector } from "@/state/app-state-provider";
import { selectAccount } from "@/sync/session/account-slice";

import { ConnectForm } from "./connect-form";
import { InitialSync } from "./initial-sync";

export function ConnectScreen(): ReactElement {
  const isSignedIn = useAppSelector((state) => selectAccount(state) !== null);
  return isSignedIn ? <InitialSync /> : <ConnectForm />;
}
