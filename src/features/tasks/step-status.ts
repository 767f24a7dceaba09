import ArrowTurnForwardIcon from "@hugeicons/core-free-icons/ArrowTurnForwardIcon";
import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import Clock01Icon from "@hugeicons/core-free-icons/Clock01Icon";
import MinusSignIcon from "@hugeicons/core-free-icons/MinusSignIcon";
import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";

import type { AssignmentResult, TaskKind, TaskStep } from "@/api/generated/types.gen";
import type { Tone } from "@/theme/colors";
import type { IconSource } from "@/ui/icon";

export type StepStatus = AssignmentResult | "signed" | "withdrawn" | "waiting";

export const STEP_APPEARANCES: Record<StepStatus, { icon: IconSource; tone: Tone }> = {
  done: { icon: Tick02Icon, tone: "success" },
  approved: { icon: Tick02Icon, tone: "success" },
  signed: { icon: Tick02Icon, tone: "success" },
  rejected: { icon: Cancel01Icon, tone: "danger" },
  forwarded: { icon: ArrowTurnForwardIcon, tone: "info" },
  withdrawn: { icon: MinusSignIcon, tone: "neutral" },
  waiting: { icon: Clock01Icon, tone: "neutral" },
};

/** Takes a step of a task or an assignment. One that is completed with no result was withdrawn. */
export function getStepStatus(
  { state, result }: Pick<TaskStep, "state" | "result">,
  kind: TaskKind,
): StepStatus {
  if (state !== "completed") return "waiting";
  if (result === "approved" && kind === "sign") return "signed";
  return result ?? "withdrawn";
}
