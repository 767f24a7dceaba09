import { z } from "zod";

import { deviceIdValue, syncNoticeValue } from "@/sync/session/session-values";
import { filterKeys, USER_PREFIX } from "@/sync/storage-keys";
import { defineStoredValue } from "@/sync/stored-values/definitions";

import { buildCompletion } from "../action-builders";
import { createSyncFixture } from "../sync-fixture";

const draftValue = defineStoredValue({
  key: "draft",
  scope: "account",
  schema: z.string(),
  defaultValue: "",
});
const themeValue = defineStoredValue({
  key: "theme",
  scope: "device",
  schema: z.string(),
  defaultValue: "",
});

it("deletes the cache, outbox, drafts, files and secrets on an offline sign-out", async () => {
  const { device, proxy } = await createSyncFixture();
  const { storage, secureStorage, files } = device.adapters;
  proxy.setFault("offline");
  await device.submitActions(buildCompletion("first"));
  await device.client.storedValues.setValue(draftValue, "Dear colleagues");
  await files.writeBytes("content/scan", new Uint8Array([1]));
  await secureStorage.writeValue("deviceKeys", "[]");

  await device.client.signOut();

  expect(filterKeys(await storage.listKeys(), USER_PREFIX)).toEqual([]);
  expect(await files.hasFile("content/scan")).toBe(false);
  expect(await secureStorage.readValue("sessionToken")).toBeNull();
  expect(await secureStorage.readValue("deviceKeys")).toBeNull();
});

it("keeps the device's settings on sign-out", async () => {
  const { device } = await createSyncFixture();
  await device.client.storedValues.setValue(themeValue, "dark");

  await device.client.signOut();
  await device.restartApp();

  expect(device.client.storedValues.getValue(themeValue)).toBe("dark");
});

it("completes an interrupted sign-out at the next start", async () => {
  const { device } = await createSyncFixture();
  device.adapters.storage.failAfterWrites(1);
  await expect(device.client.signOut()).rejects.toThrow("Simulated write failure");
  device.adapters.storage.setWritesFailing(false);

  await device.restartApp();

  expect(filterKeys(await device.adapters.storage.listKeys(), USER_PREFIX)).toEqual([]);
});

it("stores nothing from a pull that was running at sign-out", async () => {
  const { device, gateway } = await createSyncFixture();
  Object.assign(gateway.switches, { mode: "slow", slowDelayMs: 50 });
  const runningSync = device.runSync();

  await device.client.signOut();
  await runningSync;

  expect(await device.adapters.storage.listKeys()).toEqual([deviceIdValue.storageKey]);
});

it("downloads everything again after sign-out and sign-in", async () => {
  const { device, credentials } = await createSyncFixture();
  await device.client.signOut();

  await device.client.signIn(credentials);
  await device.runSync();
  await device.restartApp();

  expect(device.getAssignment("first")).toBeDefined();
});

it("deletes the data of a wiped device and says why", async () => {
  const { device, gateway } = await createSyncFixture();
  gateway.refuseNextItem(401, "device_wiped");

  await device.submitActions(buildCompletion("first"));

  expect(device.getState()).toMatchObject({ account: null, outbox: [] });
  expect(device.client.storedValues.getValue(syncNoticeValue)).toBe("deviceWiped");
});

it("refuses to sign in over an account that it cannot read", async () => {
  const { device, credentials } = await createSyncFixture();
  jest.spyOn(device.adapters.storage, "readValues").mockRejectedValue(new Error("I/O error"));
  await device.restartApp();

  await expect(device.client.signIn(credentials)).rejects.toThrow("readable storage");
});

it("starts no sync during a sign-out when an overlapping stop ends first", async () => {
  const { device } = await createSyncFixture();
  let outcomeDuringSignOut;
  device.client.onSignOut(async () => {
    await device.client.stopSync();
    outcomeDuringSignOut = await device.runSync();
  });

  await device.client.signOut();

  expect(outcomeDuringSignOut).toBeNull();
});
