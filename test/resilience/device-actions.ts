import { randomBytes, randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";

import type { OutboxAction } from "@/sync/outbox/outbox-item";

import type { GatewayAdmin } from "../../dev/gateway/gateway-admin";
import { addCleanup } from "../support/cleanup";
import { createEmployee, type TestEmployee } from "../support/test-gateway";
import { buildTaskStart } from "../sync/action-builders";
import { createTestDevice } from "../sync/test-device";

const WAIT_TIMEOUT_MS = 30_000;

export type Device = Awaited<ReturnType<typeof signInDevice>>;

export async function signInDevice(serverUrl: string, employee: TestEmployee) {
  const { login, password } = employee;
  const device = await createTestDevice({ serverUrl, login, password });
  addCleanup(() => device.client.stopSync());
  return Object.assign(device, { employee });
}

/** A device of a new employee, in an organisation that has the document type "memo". */
export async function createDevice(gateway: GatewayAdmin, serverUrl = gateway.url) {
  await gateway.integration.putDocumentTypes([{ id: "memo", name: "Memo" }]);
  return signInDevice(serverUrl, await createEmployee(gateway));
}

/** The device's user is also the performer, so the assignment arrives on the same device. */
export function buildOwnTask(device: Device, subject = "Prepare the budget") {
  return buildTaskStart(randomUUID(), { subject, performerIds: [device.employee.id] });
}

export async function buildUpload(device: Device, sizeBytes = 1000) {
  const bytes = new Uint8Array(randomBytes(sizeBytes));
  const version = await device.client.files.importFile({ fileName: "scan.bin", bytes });
  const payload = { typeId: "memo", name: "Scan", fields: {}, versionId: randomUUID(), version };
  const action: OutboxAction = {
    entity: "document",
    op: "create",
    entityId: randomUUID(),
    title: "Scan",
    payload,
  };
  return { action, bytes };
}

export async function hasStoredUpload(
  { integration }: GatewayAdmin,
  { action, bytes }: Awaited<ReturnType<typeof buildUpload>>,
) {
  const { versions } = await integration.getDocument(action.entityId);
  return versions.length === 1 && (await integration.getFile(versions[0].storageKey)).equals(bytes);
}

/** The subjects of the assignments that the gateway has sent to the device. */
export function listSubjects(device: Device) {
  return [...device.getState().replica.assignments.values()].map(({ subject }) => subject).sort();
}

export async function waitUntil(isReached: () => boolean | Promise<boolean>) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await isReached())) {
    if (Date.now() > deadlineMs) throw new Error(`${String(isReached)} is false at the timeout`);
    await delay(5);
  }
}
