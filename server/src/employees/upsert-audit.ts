import type { Actor } from "../audit/actor.js";
import type { AuditEvent } from "../audit/audit.service.js";
import type { UpsertPlan } from "./upsert-plan.js";

/** A single change names its employee and a batch gives counts. Each deactivation is named. */
export function buildAuditEvents(plan: UpsertPlan, actor: Actor): AuditEvent[] {
  const buildEvent = (action: string, targetId: string | null): AuditEvent => {
    return { ...actor, action, targetType: "employee", targetId };
  };
  const deactivations = plan.deactivatedIds.map((id) => buildEvent("employee.deactivate", id));
  const createdCount = plan.createdProfiles.length;
  const updatedCount = plan.changedProfiles.length - createdCount;
  if (createdCount + updatedCount === deactivations.length) return deactivations;
  if (createdCount + updatedCount === 1) {
    const action = createdCount === 1 ? "employee.create" : "employee.update";
    return [buildEvent(action, plan.changedProfiles[0].id)];
  }
  const details = { createdCount, updatedCount };
  return [{ ...buildEvent("employee.import", null), details }, ...deactivations];
}
