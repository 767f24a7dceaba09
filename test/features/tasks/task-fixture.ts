import { waitFor } from "@testing-library/react-native";

import type { SyncChanges, TaskStep } from "@/api/generated";

import { buildEmployee, FAKE_COLLEAGUE, FAKE_USER } from "../../../dev/fake-gateway/row-builders";
import { renderApp } from "../../support/render-app";
import { pressButton } from "../../support/screen-actions";

const NINA = buildEmployee({ id: "nina", name: "Nina Ford" });

export function renderTasks(rows: Partial<SyncChanges> = {}, path = "/tasks") {
  return renderApp({ path, rows: { employees: [FAKE_USER, FAKE_COLLEAGUE, NINA], ...rows } });
}

export async function renderEditor(rows: Partial<SyncChanges> = {}) {
  const app = await renderTasks(rows);
  await pressButton("New task");
  return app;
}

/** Waits until the gateway has received `count` items, and returns them. */
export async function waitForItems(app: Awaited<ReturnType<typeof renderApp>>, count = 1) {
  await waitFor(() => expect(app.gateway.store.receivedItems).toHaveLength(count));
  return app.gateway.store.receivedItems;
}

export function buildStep(overrides: Partial<TaskStep> = {}): TaskStep {
  const { performerId = FAKE_COLLEAGUE.id, result = null } = overrides;
  const receivedAt = new Date().toISOString();
  return {
    assignmentId: `assignment-${performerId}`,
    performerId,
    stepIndex: 0,
    state: result ? "completed" : "new",
    result,
    resultComment: null,
    forwardedToId: null,
    receivedAt,
    completedAt: result ? receivedAt : null,
    ...overrides,
  };
}
