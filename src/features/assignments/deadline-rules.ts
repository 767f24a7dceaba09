import type { Assignment } from "@/api/generated/types.gen";

export function isOverdue({ state, deadline }: Assignment, now: Date): boolean {
  return state !== "completed" && deadline !== null && Date.parse(deadline) < now.getTime();
}
