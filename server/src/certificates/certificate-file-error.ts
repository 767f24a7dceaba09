import { ProblemError } from "../problems/problem-error.js";

export type CertificateFileReason =
  | "notPkcs12"
  | "wrongPassword"
  | "legacyEncryption"
  | "noKeyPair"
  | "unsupportedKey"
  | "notCertificate"
  | "severalCertificates"
  | "notAuthority";

/** A refused certificate file. The console translates `reason`. */
export class CertificateFileError extends ProblemError {
  constructor(
    readonly reason: CertificateFileReason,
    detail: string,
  ) {
    super("invalid_request", detail);
  }
}
