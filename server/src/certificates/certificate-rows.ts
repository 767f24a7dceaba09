import "reflect-metadata";
import { X509Certificate } from "@peculiar/x509";

import type { Settings } from "../config/settings.schemas.js";
import { ProblemError } from "../problems/problem-error.js";
import type { Certificate } from "./certificates.schemas.js";
import type { CertificateRow, StoredCertificate } from "./certificates.tables.js";
import { decryptPrivateKey, encryptPrivateKey } from "./key-encryption.js";
import { getDisplayName, getThumbprint } from "./x509.js";
import type { Credential, PublicCredential } from "./x509.js";

function getEncryptionKey(settings: Settings): Buffer {
  if (settings.SIGNING_KEY_ENCRYPTION_KEY === undefined) {
    throw new ProblemError("signing_unavailable", "SIGNING_KEY_ENCRYPTION_KEY is not set");
  }
  return settings.SIGNING_KEY_ENCRYPTION_KEY;
}

export function toStoredCertificate(
  credential: Credential | PublicCredential,
  settings: Settings,
): StoredCertificate {
  const { certificate, chain } = credential;
  const thumbprint = getThumbprint(certificate);
  const encryptedKey =
    "privateKeyDer" in credential
      ? encryptPrivateKey(credential.privateKeyDer, thumbprint, getEncryptionKey(settings))
      : null;
  return {
    thumbprint,
    owner: getDisplayName(certificate.subjectName),
    issuer: getDisplayName(certificate.issuerName),
    validFrom: certificate.notBefore,
    validTo: certificate.notAfter,
    certificateBase64: certificate.toString("base64"),
    chainBase64: chain.map((entry) => entry.toString("base64")),
    encryptedKeyBase64: encryptedKey?.toString("base64") ?? null,
  };
}

export function decryptCredential(stored: StoredCertificate, settings: Settings): Credential {
  const { thumbprint, encryptedKeyBase64 } = stored;
  if (encryptedKeyBase64 === null) {
    throw new ProblemError("signing_unavailable", `The gateway holds no key for ${thumbprint}`);
  }
  const encryptionKey = getEncryptionKey(settings);
  const certificate = new X509Certificate(stored.certificateBase64);
  const chain = stored.chainBase64.map((base64) => new X509Certificate(base64));
  try {
    const encryptedKey = Buffer.from(encryptedKeyBase64, "base64");
    return {
      certificate,
      chain,
      privateKeyDer: decryptPrivateKey(encryptedKey, thumbprint, encryptionKey),
    };
  } catch (error) {
    const detail = `SIGNING_KEY_ENCRYPTION_KEY does not decrypt the key of ${thumbprint}: ${String(error)}`;
    throw new ProblemError("signing_unavailable", detail);
  }
}

export function toCertificate(row: CertificateRow): Certificate {
  return {
    id: row.thumbprint,
    thumbprint: row.thumbprint,
    owner: row.owner,
    issuer: row.issuer,
    validFrom: row.validFrom.toISOString(),
    validTo: row.validTo.toISOString(),
    location: row.location,
    deviceId: row.deviceId,
    isRevoked: row.revokedAt !== null,
  };
}
