import "reflect-metadata";
import { createHash } from "node:crypto";

import { BasicConstraintsExtension, KeyUsageFlags, KeyUsagesExtension } from "@peculiar/x509";
import type { Name, X509Certificate } from "@peculiar/x509";

/** A certificate with its issuers, nearest first. */
export type PublicCredential = { certificate: X509Certificate; chain: X509Certificate[] };

/** `privateKeyDer` is PKCS #8. */
export type Credential = PublicCredential & { privateKeyDer: Buffer };

export function getThumbprint(certificate: X509Certificate): string {
  return createHash("sha256").update(Buffer.from(certificate.rawData)).digest("hex");
}

export function getDisplayName(name: Name): string {
  return name.getField("CN")[0] ?? name.toString();
}

export function isSelfIssued(certificate: X509Certificate): boolean {
  return certificate.subject === certificate.issuer;
}

/** An absent Key Usage extension permits every use (RFC 5280, 4.2.1.3). */
function hasKeyUsage(certificate: X509Certificate, flags: number): boolean {
  const extension = certificate.getExtension(KeyUsagesExtension);
  return extension === null || (extension.usages & flags) !== 0;
}

export function canSignDocuments(certificate: X509Certificate): boolean {
  return hasKeyUsage(certificate, KeyUsageFlags.digitalSignature | KeyUsageFlags.nonRepudiation);
}

/** `intermediateCount` is the number of CAs between `certificate` and the signer. */
export function canIssueCertificates(certificate: X509Certificate, intermediateCount = 0): boolean {
  const constraints = certificate.getExtension(BasicConstraintsExtension);
  return (
    constraints?.ca === true &&
    intermediateCount <= (constraints.pathLength ?? Infinity) &&
    hasKeyUsage(certificate, KeyUsageFlags.keyCertSign)
  );
}

export function isValidAt(certificate: X509Certificate, time: Date): boolean {
  return certificate.notBefore <= time && time <= certificate.notAfter;
}
