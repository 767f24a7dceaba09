import { createHash } from "node:crypto";

import { createAuthority, issueCredential } from "../../src/certificates/certificate-issuing.js";
import { verifyDetachedSignature } from "../../src/signatures/cms-verification.js";
import type { VerificationInput } from "../../src/signatures/cms-verification.js";

export const CONTENT = Buffer.from("Договор поставки № 14\r\n");
export const HASH = createHash("sha256").update(CONTENT).digest("hex");

export function getDateInDays(dayCount: number) {
  return new Date(Date.now() + dayCount * 86_400_000);
}

export function buildProfile(commonName: string, fromDay = -30, toDay = 30) {
  return { commonName, notBefore: getDateInDays(fromDay), notAfter: getDateInDays(toDay) };
}

export const authority = await createAuthority(buildProfile("Test CA", -365, 365));
export const signer = await issueCredential(authority, buildProfile("Анна Белова"));

export function verifySignature(cmsDer: Buffer, overrides: Partial<VerificationInput> = {}) {
  return verifyDetachedSignature({
    cmsDer,
    hashSha256: HASH,
    trustAnchors: [authority.certificate],
    claimedSignedAt: new Date(),
    receivedAt: new Date(),
    ...overrides,
  });
}
