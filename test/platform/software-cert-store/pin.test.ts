import type { CertStore } from "@/platform/cert-store";

import { createEnrolledStore, HASH, PIN, THUMBPRINT } from "./cert-store-fixture";

function enterWrongPins(certStore: CertStore, attemptCount: number) {
  const attempts = Array.from({ length: attemptCount }, () =>
    certStore.sign(HASH, THUMBPRINT, "000000"),
  );
  return Promise.allSettled(attempts);
}

it("counts each of several concurrent wrong PINs", async () => {
  const { certStore } = await createEnrolledStore();

  expect(await enterWrongPins(certStore, 2)).toMatchObject([
    { reason: { code: "wrong_pin", remainingAttempts: 4 } },
    { reason: { code: "wrong_pin", remainingAttempts: 3 } },
  ]);
});

it("refuses the right PIN after five wrong ones and a restart", async () => {
  const { certStore, openStore } = await createEnrolledStore();
  await enterWrongPins(certStore, 5);

  await expect(openStore().sign(HASH, THUMBPRINT, PIN)).rejects.toMatchObject({
    code: "key_locked",
  });
  expect(await openStore().list()).toMatchObject([{ isLocked: true }]);
});

it("erases the key when it locks", async () => {
  const { certStore, secureStorage } = await createEnrolledStore();

  await enterWrongPins(certStore, 5);

  expect(await secureStorage.readValue("deviceKeys")).toContain('"wrappedKey":null');
});

it("resets the count after the right PIN", async () => {
  const { certStore } = await createEnrolledStore();
  await enterWrongPins(certStore, 4);

  await certStore.sign(HASH, THUMBPRINT, PIN);

  expect(await enterWrongPins(certStore, 1)).toMatchObject([{ reason: { remainingAttempts: 4 } }]);
});

it.each([PIN, "000000"])("does not check PIN %s when the attempt cannot be stored", async (pin) => {
  const { certStore, secureStorage } = await createEnrolledStore();
  jest.spyOn(secureStorage, "writeValue").mockRejectedValueOnce(new Error("write failed"));

  await expect(certStore.sign(HASH, THUMBPRINT, pin)).rejects.toThrow("write failed");
});

it("accepts only the new PIN after a change", async () => {
  const { certStore } = await createEnrolledStore();

  await certStore.changePin(THUMBPRINT, PIN, "987654");

  await expect(certStore.sign(HASH, THUMBPRINT, PIN)).rejects.toMatchObject({ code: "wrong_pin" });
  await expect(certStore.sign(HASH, THUMBPRINT, "987654")).resolves.toBeInstanceOf(Uint8Array);
});

it("does not store the PIN", async () => {
  const { secureStorage } = await createEnrolledStore();

  expect(await secureStorage.readValue("deviceKeys")).not.toContain(PIN);
});
