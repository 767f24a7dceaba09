export const MAX_PIN_ATTEMPTS = 5;

/** The part of a certificate that the gateway publishes. Times are ISO strings. */
export type CertificateInfo = {
  thumbprint: string;
  owner: string;
  issuer: string;
  validFrom: string;
  validTo: string;
  location: "server" | "device";
  isRevoked: boolean;
};

export type SigningCertificate = CertificateInfo & { isLocked: boolean };

export type CertStoreAccount = {
  /** Identifies the employee on this installation. The keychain survives a reinstall. */
  accountId: string;
  hasProviderLicence: boolean;
  syncedCertificates: readonly CertificateInfo[];
};

export type IssuedCertificate = {
  certificate: CertificateInfo;
  certificateBase64: string;
  chainBase64: string[];
};

/** A cryptographic provider. A `hash` is lower-case hex SHA-256; a signature is DER CMS. */
export interface CertStore {
  /** Server certificates always; device certificates only with a provider licence. */
  list(): Promise<SigningCertificate[]>;
  /** Returns a detached CAdES-BES signature made with a device certificate. */
  sign(hash: string, thumbprint: string, pin: string): Promise<Uint8Array>;
  /** For a provider that is slow to unlock: signs every hash after one PIN check. */
  signBatch?(hashes: readonly string[], thumbprint: string, pin: string): Promise<Uint8Array[]>;
  /** Creates a key and stores it, replacing the previous one, once its certificate is issued. */
  enrolKey(
    pin: string,
    requestCertificate: (csrBase64: string) => Promise<IssuedCertificate>,
  ): Promise<void>;
  changePin(thumbprint: string, currentPin: string, newPin: string): Promise<void>;
  removeKey(thumbprint: string): Promise<void>;
}

export type CertStoreFactory = (getAccount: () => CertStoreAccount) => CertStore;

export type CertStoreErrorCode = "wrong_pin" | "key_locked" | "key_missing" | "licence_required";

export class CertStoreError extends Error {
  constructor(
    readonly code: CertStoreErrorCode,
    readonly remainingAttempts = 0,
  ) {
    super(`CertStore refused with code ${code}, remainingAttempts ${remainingAttempts}`);
    this.name = "CertStoreError";
  }
}
