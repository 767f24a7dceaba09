import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";

import type { Adapters } from "../adapters";
import { CertStoreError } from "../cert-store";
import type {
  CertStore,
  CertStoreAccount,
  IssuedCertificate,
  SigningCertificate,
} from "../cert-store";
import { createCertificateRequest } from "./certificate-request";
import { createDetachedSignature } from "./detached-signature";
import { createPrivateKey } from "./ecdsa";
import { isKeyLocked, readKeyRecord, unlockKey, writeKeyRecord } from "./key-record";
import type { KeyRecord } from "./key-record";
import { wrapKey } from "./key-wrapping";

type Dependencies = Pick<Adapters, "secureStorage" | "random" | "clock">;

/** The built-in provider: one ECDSA P-256 key, wrapped with the PIN inside the secure store. */
export class SoftwareCertStore implements CertStore {
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly dependencies: Dependencies,
    private readonly getAccount: () => CertStoreAccount,
  ) {}

  async list(): Promise<SigningCertificate[]> {
    const { accountId, hasProviderLicence, syncedCertificates } = this.getAccount();
    const serverCertificates = syncedCertificates
      .filter((certificate) => certificate.location === "server")
      .map((certificate) => ({ ...certificate, isLocked: false }));
    if (!hasProviderLicence) return serverCertificates;
    const record = await readKeyRecord(this.dependencies.secureStorage, accountId);
    if (record === null) return serverCertificates;
    const { certificate } = record;
    const isRevoked = syncedCertificates.some(
      (synced) => synced.thumbprint === certificate.thumbprint && synced.isRevoked,
    );
    const isLocked = isKeyLocked(record);
    return [{ ...certificate, location: "device", isRevoked, isLocked }, ...serverCertificates];
  }

  sign(hash: string, thumbprint: string, pin: string): Promise<Uint8Array> {
    return this.runWithKey(thumbprint, pin, (record, key) => this.signHash(hash, record, key));
  }

  signBatch(hashes: readonly string[], thumbprint: string, pin: string): Promise<Uint8Array[]> {
    return this.runWithKey(thumbprint, pin, (record, key) =>
      hashes.map((hash) => this.signHash(hash, record, key)),
    );
  }

  enrolKey(
    pin: string,
    requestCertificate: (csrBase64: string) => Promise<IssuedCertificate>,
  ): Promise<void> {
    const { secureStorage, random } = this.dependencies;
    return this.runExclusively(async () => {
      const accountId = this.getLicensedAccountId();
      const privateKey = createPrivateKey(random);
      const wrappedKey = await wrapKey(privateKey, pin, random);
      const csrBase64 = toBase64(createCertificateRequest(privateKey));
      privateKey.fill(0);
      const issued = await requestCertificate(csrBase64);
      const record = { ...issued, accountId, wrappedKey, attemptCount: 0 };
      await writeKeyRecord(secureStorage, { formatVersion: 1, ...record });
    });
  }

  changePin(thumbprint: string, currentPin: string, newPin: string): Promise<void> {
    const { secureStorage, random } = this.dependencies;
    return this.runWithKey(thumbprint, currentPin, async (record, privateKey) => {
      const wrappedKey = await wrapKey(privateKey, newPin, random);
      await writeKeyRecord(secureStorage, { ...record, wrappedKey, attemptCount: 0 });
    });
  }

  removeKey(thumbprint: string): Promise<void> {
    const { secureStorage } = this.dependencies;
    return this.runExclusively(async () => {
      const record = await readKeyRecord(secureStorage, this.getAccount().accountId);
      if (record?.certificate.thumbprint === thumbprint)
        await secureStorage.removeValue("deviceKeys");
    });
  }

  private signHash(hashSha256: string, record: KeyRecord, privateKey: Uint8Array): Uint8Array {
    return createDetachedSignature({
      hashSha256,
      privateKey,
      signedAt: new Date(this.dependencies.clock.getTimeMs()),
      certificateDer: fromBase64(record.certificateBase64),
      chainDer: record.chainBase64.map((base64) => fromBase64(base64)),
    });
  }

  private getLicensedAccountId(): string {
    const { accountId, hasProviderLicence } = this.getAccount();
    if (!hasProviderLicence) throw new CertStoreError("licence_required");
    return accountId;
  }

  private runWithKey<Result>(
    thumbprint: string,
    pin: string,
    operation: (record: KeyRecord, privateKey: Uint8Array) => Result | Promise<Result>,
  ): Promise<Result> {
    const { secureStorage } = this.dependencies;
    return this.runExclusively(async () => {
      const record = await readKeyRecord(secureStorage, this.getLicensedAccountId());
      if (record?.certificate.thumbprint !== thumbprint) throw new CertStoreError("key_missing");
      const privateKey = await unlockKey(secureStorage, record, pin);
      try {
        return await operation(record, privateKey);
      } finally {
        privateKey.fill(0);
      }
    });
  }

  /** Concurrent PIN checks would read the same `attemptCount` and count as one. */
  private runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }
}
