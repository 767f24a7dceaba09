import { randomUUID } from "node:crypto";

import type { Locator, Page } from "@playwright/test";

import type { GatewayAdmin } from "../../dev/gateway/gateway-admin";
import { createEmployee } from "../../test/support/test-gateway";

type TaskInput = Parameters<GatewayAdmin["integration"]["putTasks"]>[0][number];

/** Starts one task for a new employee, so that deciding it changes nothing for other tests. */
export async function createAssignment(
  gateway: GatewayAdmin,
  task: Partial<TaskInput> & { subject: string },
) {
  const user = await createEmployee(gateway);
  const taskId = randomUUID();
  await gateway.integration.putTasks([
    { id: taskId, authorId: "m.kuznetsova", performerIds: [user.id], ...task },
  ]);
  return { user, taskId };
}

export function getInboxRow(page: Page, subject: string) {
  return page.getByLabel(new RegExp(`^${subject}, `));
}

/** Drags the row to the right and leaves the pointer pressed. */
export async function dragRow(page: Page, row: Locator) {
  await row.hover({ position: { x: 40, y: 40 } });
  const { x, y } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 240, y + 40, { steps: 12 });
}
