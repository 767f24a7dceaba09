import assert from "node:assert/strict";

import { UNDO_PERIOD_MS } from "@/sync/outbox/outbox-item";

import { EMPLOYEE_IDS, PASSWORD } from "../setup/organisation";
import type { PrepareAction } from "./action-context";

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const ATTEMPT_COUNT = 5;

export const receivePush: PrepareAction =
  ({ device }) =>
  () =>
    void device.client.requestSync("push");

/** Enough manual syncs to use up an item's attempts during an outage. */
export const syncRepeatedly: PrepareAction = ({ history, device, state }) => {
  if (!state.outbox.some(({ status, attempts }) => status === "queued" && attempts > 0))
    return undefined;
  return async () => {
    const { client } = device;
    for (let count = 0; count < ATTEMPT_COUNT; count += 1) await client.requestSync("manual");
    if (device.getState().outbox.some(({ attempts }) => attempts === ATTEMPT_COUNT))
      history.recordEvent("outcome failed after five attempts", device);
  };
};

export const advanceTime: PrepareAction =
  ({ history, chooseOne }) =>
  () => {
    const durationMs = chooseOne([UNDO_PERIOD_MS, UNDO_PERIOD_MS, MINUTE_MS, 10 * MINUTE_MS])!;
    for (const { clock } of history.devices) clock.advanceTime(durationMs);
  };

export const setClock: PrepareAction =
  ({ device: { clock }, chooseOne }) =>
  () => {
    const offsetMs = chooseOne([2000, MINUTE_MS, 60 * MINUTE_MS, 400 * DAY_MS])!;
    clock.setTime(clock.getTimeMs() + offsetMs * chooseOne([1, -1])!);
  };

export const disconnect: PrepareAction = ({ device }) =>
  device.isOffline ? undefined : () => void (device.isOffline = true);

export const reconnect: PrepareAction = ({ device }) => {
  if (!device.isOffline) return undefined;
  return () => {
    device.isOffline = false;
    void device.client.requestSync("reconnection");
  };
};

export const killApp: PrepareAction =
  ({ device }) =>
  () =>
    device.killApp();

export const signOut: PrepareAction =
  ({ device }) =>
  async () => {
    device.mayDeleteData = true;
    await device.client.signOut();
    const userKeys = [...device.storage.values.keys()].filter(
      (key) => !key.startsWith("v1/device/"),
    );
    const remainingData = [
      ...userKeys,
      ...device.files.filesByPath.keys(),
      ...device.secureStorage.values.keys(),
    ];
    assert.equal(remainingData.join(), "", "Guarantee 5: data remains after sign-out");
  };

/** After a sign-out or a wipe, any employee may take the device. */
export const signIn: PrepareAction = ({ device, state: { account, syncStatus }, chooseOne }) => {
  if (account && syncStatus.problem !== "sessionExpired") return undefined;
  const login = account?.login ?? chooseOne(EMPLOYEE_IDS)!;
  return () =>
    device.client.signIn({ serverUrl: device.image.serverUrl, login, password: PASSWORD });
};
