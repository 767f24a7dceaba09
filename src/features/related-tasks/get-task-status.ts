import type { LocalTask } from "@/sync/views/local-rows";

export type TaskStatus = LocalTask["state"] | "rejected";

/** The gateway stores a rejected task as completed, with a rejected step. */
export function getTaskStatus({ state, steps }: LocalTask): TaskStatus {
  return steps.some(({ result }) => result === "rejected") ? "rejected" : state;
}
