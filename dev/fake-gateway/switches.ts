import type { OutboxRequest, SignRequest } from "@/api/generated";

import { createProblemReply, type Reply } from "./replies";

export const MODES = ["normal", "slow", "offline", "401", "403", "409"] as const;

export type Switches = {
  mode: (typeof MODES)[number];
  /** The delay of every answer in mode `slow`. */
  slowDelayMs: number;
  /** Answers for the next outbox items, one each, whatever the mode. */
  queuedRefusals: Reply[];
};

export function getRouteRefusal({ mode }: Switches, route: string): Reply | undefined {
  if (route === "GET /version") return undefined;
  const isSignIn = route === "POST /auth/login";
  if (mode === "401")
    return createProblemReply(401, isSignIn ? "wrong_credentials" : "session_expired");
  if (mode === "403" && isSignIn) return createProblemReply(403, "licence_exhausted");
  return undefined;
}

export function takeItemRefusal(
  switches: Switches,
  item: OutboxRequest | SignRequest,
): Reply | undefined {
  if (switches.queuedRefusals.length > 0) return switches.queuedRefusals.shift();
  if (switches.mode === "403") return createProblemReply(403, "no_rights");
  if (switches.mode !== "409") return undefined;
  if (item.op === "complete") return createProblemReply(409, "already_completed");
  if (item.entity === "documentVersion" && !item.payload.asExtraVersion) {
    return createProblemReply(409, "version_conflict");
  }
  return undefined;
}
