import "reflect-metadata";
import { createPrivateKey, KeyObject } from "node:crypto";
import type { webcrypto } from "node:crypto";

import * as x509 from "@peculiar/x509";

import { ProblemError } from "../problems/problem-error.js";
import { isSelfIssued } from "./x509.js";
import type { Credential, PublicCredential } from "./x509.js";

export const AUTHORITY_VALIDITY_DAYS = 3650;

const HOUR_MS = 3_600_000;
const ECDSA_P256 = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };
const RSA_SHA256 = { name: "RSASSA-PKCS1-v1_5", hash: "SHA-256" };
const { cRLSign, digitalSignature, keyCertSign, nonRepudiation } = x509.KeyUsageFlags;

export type ValidityPeriod = { notBefore: Date; notAfter: Date };
export type CertificateProfile = ValidityPeriod & { commonName: string };

/** Starts an hour early, so that a verifier whose clock is behind accepts a new certificate. */
export function createValidityPeriod(dayCount: number): ValidityPeriod {
  const nowMs = Date.now();
  return {
    notBefore: new Date(nowMs - HOUR_MS),
    notAfter: new Date(nowMs + dayCount * 24 * HOUR_MS),
  };
}

/** The object form keeps a name such as `#1, O=x` text; the string form would parse it. */
function createName(commonName: string): x509.Name {
  return new x509.Name([{ CN: [{ utf8String: commonName }] }]);
}

function exportPrivateKey(privateKey: webcrypto.CryptoKey): Buffer {
  return KeyObject.from(privateKey).export({ type: "pkcs8", format: "der" });
}

function importSigningKey(privateKeyDer: Buffer): Promise<webcrypto.CryptoKey> {
  const key = createPrivateKey({ key: privateKeyDer, type: "pkcs8", format: "der" });
  const jwk = key.export({ format: "jwk" });
  const algorithm = jwk.kty === "RSA" ? RSA_SHA256 : { name: "ECDSA", namedCurve: jwk.crv };
  return crypto.subtle.importKey("jwk", jwk, algorithm, false, ["sign"]);
}

export async function createAuthority(profile: CertificateProfile): Promise<Credential> {
  const keys = await crypto.subtle.generateKey(ECDSA_P256, true, ["sign", "verify"]);
  const certificate = await x509.X509CertificateGenerator.createSelfSigned({
    name: createName(profile.commonName),
    notBefore: profile.notBefore,
    notAfter: profile.notAfter,
    keys,
    signingAlgorithm: ECDSA_P256,
    extensions: [
      new x509.BasicConstraintsExtension(true, 0, true),
      new x509.KeyUsagesExtension(keyCertSign | cRLSign, true),
      await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
    ],
  });
  return { certificate, chain: [], privateKeyDer: exportPrivateKey(keys.privateKey) };
}

/** The certificate ends no later than `authority`. Its chain omits the self-signed root. */
export async function issueCertificate(
  authority: Credential,
  profile: CertificateProfile,
  publicKey: x509.PublicKeyType,
): Promise<PublicCredential> {
  const issuer = authority.certificate;
  if (profile.notBefore >= issuer.notAfter) {
    const detail = `notBefore ${profile.notBefore.toJSON()} is after the CA expires at ${issuer.notAfter.toJSON()}`;
    throw new ProblemError("invalid_request", detail);
  }
  const issuerKeyId = issuer.getExtension(x509.SubjectKeyIdentifierExtension)?.keyId;
  const signingKey = await importSigningKey(authority.privateKeyDer);
  const certificate = await x509.X509CertificateGenerator.create({
    subject: createName(profile.commonName),
    issuer: issuer.subjectName,
    notBefore: profile.notBefore,
    notAfter: profile.notAfter < issuer.notAfter ? profile.notAfter : issuer.notAfter,
    publicKey,
    signingKey,
    signingAlgorithm: { name: signingKey.algorithm.name, hash: "SHA-256" },
    extensions: [
      new x509.BasicConstraintsExtension(false, undefined, true),
      new x509.KeyUsagesExtension(digitalSignature | nonRepudiation, true),
      await x509.SubjectKeyIdentifierExtension.create(publicKey),
      ...(issuerKeyId ? [new x509.AuthorityKeyIdentifierExtension(issuerKeyId)] : []),
    ],
  });
  const chain = [issuer, ...authority.chain].filter((entry) => !isSelfIssued(entry));
  return { certificate, chain };
}

export async function issueCredential(
  authority: Credential,
  profile: CertificateProfile,
): Promise<Credential> {
  const keys = await crypto.subtle.generateKey(ECDSA_P256, true, ["sign", "verify"]);
  const issued = await issueCertificate(authority, profile, keys.publicKey);
  return { ...issued, privateKeyDer: exportPrivateKey(keys.privateKey) };
}
