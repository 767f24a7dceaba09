import type { TaskStep } from "@/api/generated";
import { buildRouteEntries } from "@/features/tasks/route-entries";
import { i18n } from "@/i18n";
import type { LocalTask } from "@/sync/views/local-rows";

import { buildTask } from "../../../dev/fake-gateway/row-builders";

function buildStep(performerId: string, overrides: Partial<TaskStep> = {}): TaskStep {
  return {
    assignmentId: performerId,
    performerId,
    stepIndex: 0,
    state: overrides.result === undefined ? "new" : "completed",
    result: null,
    resultComment: null,
    forwardedToId: null,
    receivedAt: "2027-01-05",
    completedAt: overrides.result ? "2027-01-07" : null,
    ...overrides,
  };
}

function listEntries(overrides: Partial<LocalTask>) {
  const performerIds = ["Olga", "Anna", "Sergey"];
  const task = { ...buildTask({ kind: "approval", routing: "sequential", performerIds }) };
  const context = { t: i18n.t, userId: "Anna", getName: String, formatDate: String };
  return buildRouteEntries({ ...task, ...overrides }, context).map(({ title, subtitle }) => [
    title,
    subtitle,
  ]);
}

it("shows the decisions, the current step and the steps after it", () => {
  const steps = [
    buildStep("Olga", { result: "approved", resultComment: "No objections" }),
    buildStep("Anna", { stepIndex: 1 }),
  ];

  expect(listEntries({ steps })).toEqual([
    ["Olga approved", "“No objections” · 2027-01-07"],
    ["Waiting for you", "Then Sergey"],
  ]);
});

it("names the performers whom a rejected task did not reach", () => {
  const steps = [buildStep("Olga", { result: "rejected" })];

  expect(listEntries({ steps })).toEqual([
    ["Olga rejected", "2027-01-07\nDid not reach Anna, Sergey"],
  ]);
});

it("names the recipient of a forward", () => {
  const steps = [buildStep("Olga", { result: "forwarded", forwardedToId: "Ivan" })];

  expect(listEntries({ steps })[0]?.[0]).toBe("Olga forwarded to Ivan");
});

it("derives the route of a queued task from its performers", () => {
  expect(listEntries({ state: "queued" })).toEqual([["Will go to Olga", "Then Anna, Sergey"]]);
});
