import { z } from "zod";

import { CertStoreError, MAX_PIN_ATTEMPTS } from "../cert-store";
import type { SecureStorage } from "../secure-storage";
import { unwrapKey, wrappedKeySchema } from "./key-wrapping";

const keyRecordSchema = z.object({
  formatVersion: z.literal(1),
  accountId: z.string(),
  certificate: z.object({
    thumbprint: z.string(),
    owner: z.string(),
    issuer: z.string(),
    validFrom: z.string(),
    validTo: z.string(),
  }),
  certificateBase64: z.string(),
  chainBase64: z.array(z.string()),
  /** Null after the last wrong PIN: a locked key is erased. */
  wrappedKey: wrappedKeySchema.nullable(),
  attemptCount: z.int(),
});

export type KeyRecord = z.infer<typeof keyRecordSchema>;

/** Returns null when the secure store holds no key of `accountId`. */
export async function readKeyRecord(
  secureStorage: SecureStorage,
  accountId: string,
): Promise<KeyRecord | null> {
  const json = await secureStorage.readValue("deviceKeys");
  const record = json === null ? null : keyRecordSchema.parse(JSON.parse(json));
  return record?.accountId === accountId ? record : null;
}

export function writeKeyRecord(secureStorage: SecureStorage, record: KeyRecord): Promise<void> {
  return secureStorage.writeValue("deviceKeys", JSON.stringify(keyRecordSchema.parse(record)));
}

export function isKeyLocked(record: KeyRecord): boolean {
  return record.attemptCount >= MAX_PIN_ATTEMPTS;
}

/** The attempt is stored before the PIN is checked, so ending the process cannot refund it. */
export async function unlockKey(
  secureStorage: SecureStorage,
  record: KeyRecord,
  pin: string,
): Promise<Uint8Array> {
  if (record.wrappedKey === null || isKeyLocked(record)) throw new CertStoreError("key_locked");
  const attemptCount = record.attemptCount + 1;
  await writeKeyRecord(secureStorage, { ...record, attemptCount });

  const privateKey = await unwrapKey(record.wrappedKey, pin);
  if (privateKey !== null) {
    await writeKeyRecord(secureStorage, { ...record, attemptCount: 0 });
    return privateKey;
  }
  if (attemptCount < MAX_PIN_ATTEMPTS) {
    throw new CertStoreError("wrong_pin", MAX_PIN_ATTEMPTS - attemptCount);
  }
  await writeKeyRecord(secureStorage, { ...record, attemptCount, wrappedKey: null });
  throw new CertStoreError("key_locked");
}
