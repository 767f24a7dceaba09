import "reflect-metadata";
import { X509ChainBuilder, X509ChainBuildError } from "@peculiar/x509";
import type { X509Certificate } from "@peculiar/x509";

import { ProblemError } from "../problems/problem-error.js";
import { canIssueCertificates, canSignDocuments, isValidAt } from "./x509.js";

/** Key Usage, Subject Alternative Name, Basic Constraints, Policies, Extended Key Usage. */
const KNOWN_CRITICAL_EXTENSIONS = ["2.5.29.15", "2.5.29.17", "2.5.29.19", "2.5.29.32", "2.5.29.37"];

export type ChainInput = {
  certificate: X509Certificate;
  intermediates: X509Certificate[];
  trustAnchors: X509Certificate[];
  checkedAt: Date;
};

function createUntrustedError(reason: string): ProblemError {
  return new ProblemError("certificate_untrusted", `Certificate is not trusted: ${reason}`);
}

/** Returns null when an issuer is present but its signature algorithm is not implemented. */
async function buildPath(input: ChainInput): Promise<X509Certificate[] | null> {
  const { certificate, intermediates, trustAnchors } = input;
  if (trustAnchors.length === 0) throw createUntrustedError("the gateway has no trusted root");
  const builder = new X509ChainBuilder({ certificates: intermediates });
  try {
    const options = { trustAnchors, checkIssuerConstraints: true };
    return [...(await builder.buildToAnchor(certificate, options))];
  } catch (error) {
    if (!(error instanceof X509ChainBuildError)) throw error;
    if (error.rejections.some(({ reason }) => reason === "VERIFICATION_ERROR")) return null;
    throw createUntrustedError(`no path leads to a trusted root (${error.code})`);
  }
}

function hasUnknownCriticalExtension(certificate: X509Certificate): boolean {
  return certificate.extensions.some(
    ({ critical, type }) => critical && !KNOWN_CRITICAL_EXTENSIONS.includes(type),
  );
}

/**
 * Throws unless the certificate may sign documents at `checkedAt`.
 * Returns true for a verified chain, and null for one that the gateway cannot check.
 */
export async function verifyChain(input: ChainInput): Promise<true | null> {
  const path = await buildPath(input);
  const certificates = path ?? [input.certificate];
  if (!canSignDocuments(input.certificate)) {
    throw createUntrustedError("its key usage has neither digitalSignature nor nonRepudiation");
  }
  if (!certificates.slice(1).every((issuer, index) => canIssueCertificates(issuer, index))) {
    throw createUntrustedError("an issuer is not a CA or exceeds its path length");
  }
  const expired = certificates.find((entry) => !isValidAt(entry, input.checkedAt));
  if (expired) {
    const period = `${expired.notBefore.toISOString()} to ${expired.notAfter.toISOString()}`;
    throw new ProblemError(
      "certificate_expired",
      `${expired.subject} is valid only from ${period}`,
    );
  }
  return path === null || path.some(hasUnknownCriticalExtension) ? null : true;
}
