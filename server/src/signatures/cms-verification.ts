import { createPublicKey, verify } from "node:crypto";

import type { X509Certificate } from "@peculiar/x509";

import { verifyChain } from "../certificates/certificate-chain.js";
import { getThumbprint } from "../certificates/x509.js";
import { ProblemError } from "../problems/problem-error.js";
import { OID } from "./cms-identifiers.js";
import { parseDetachedSignature } from "./cms-parsing.js";
import type { ParsedSignature } from "./cms-parsing.js";

/** Covers a device whose clock was set in the wrong time zone. */
const MAX_CLOCK_SKEW_MS = 24 * 60 * 60 * 1000;

const KEY_TYPE_BY_ALGORITHM = new Map<string, string>([
  [OID.ecdsaWithSha256, "ec"],
  [OID.sha256WithRsaEncryption, "rsa"],
  [OID.rsaEncryption, "rsa"],
]);

export type VerificationInput = {
  cmsDer: Buffer;
  hashSha256: string;
  trustAnchors: X509Certificate[];
  /** Used when the CMS has no signingTime attribute. */
  claimedSignedAt: Date;
  receivedAt: Date;
};

export type VerifiedSignature = { thumbprint: string; signedAt: Date; valid: true | null };

/** Returns null for algorithms that the gateway does not implement. */
function verifyContent(signature: ParsedSignature, hashSha256: string): true | null {
  if (signature.digestAlgorithm !== OID.sha256) return null;
  if (signature.messageDigestHex !== hashSha256) {
    throw new Error(`messageDigest ${signature.messageDigestHex} is not hashSha256 ${hashSha256}`);
  }
  const keyType = KEY_TYPE_BY_ALGORITHM.get(signature.signatureAlgorithm);
  if (keyType === undefined) return null;
  if (signature.certificateHashHex !== getThumbprint(signature.certificate)) {
    throw new Error("the signingCertificateV2 attribute does not name the signer's certificate");
  }
  const spki = Buffer.from(signature.certificate.publicKey.rawData);
  const key = createPublicKey({ key: spki, type: "spki", format: "der" });
  const { signedAttributesDer, signatureValue } = signature;
  if (
    key.asymmetricKeyType !== keyType ||
    !verify("sha256", signedAttributesDer, key, signatureValue)
  ) {
    throw new Error("the signature value does not verify");
  }
  return true;
}

function assertPlausibleTime(signedAt: Date, certificate: X509Certificate, receivedAt: Date): void {
  const earliestMs = certificate.notBefore.getTime() - MAX_CLOCK_SKEW_MS;
  const latestMs = receivedAt.getTime() + MAX_CLOCK_SKEW_MS;
  if (earliestMs <= signedAt.getTime() && signedAt.getTime() <= latestMs) return;
  throw new ProblemError(
    "signing_time_invalid",
    `signedAt ${signedAt.toJSON()} is before the certificate's issue or after receivedAt ${receivedAt.toJSON()}`,
  );
}

/**
 * Checks structure, content, chain and times. The signer chooses the signing time, so validity is
 * judged at `receivedAt`: back-dating revives nothing. Owner and revocation are the caller's checks.
 */
export async function verifyDetachedSignature(
  input: VerificationInput,
): Promise<VerifiedSignature> {
  const { cmsDer, hashSha256, trustAnchors, receivedAt } = input;
  try {
    const signature = parseDetachedSignature(cmsDer);
    const { certificate, intermediates } = signature;
    const isContentValid = verifyContent(signature, hashSha256);
    const isChainValid = await verifyChain({
      certificate,
      intermediates,
      trustAnchors,
      checkedAt: receivedAt,
    });
    const signedAt = signature.signedAt ?? input.claimedSignedAt;
    assertPlausibleTime(signedAt, certificate, receivedAt);
    return {
      thumbprint: getThumbprint(certificate),
      signedAt,
      valid: isContentValid && isChainValid,
    };
  } catch (error) {
    // The ASN.1 libraries parse lazily, so malformed input can throw at any step.
    if (error instanceof ProblemError) throw error;
    throw new ProblemError("signature_invalid", `CMS is refused: ${String(error)}`);
  }
}
