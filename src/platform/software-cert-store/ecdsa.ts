import { p256 } from "@noble/curves/nist.js";
import { AsnConvert } from "@peculiar/asn1-schema";
import { AlgorithmIdentifier, SubjectPublicKeyInfo } from "@peculiar/asn1-x509";

import type { RandomSource } from "../adapters";

const EC_PUBLIC_KEY_OID = "1.2.840.10045.2.1";
/** DER of the object identifier prime256v1, 1.2.840.10045.3.1.7. */
const P256_PARAMETERS = Uint8Array.of(0x06, 0x08, 0x2a, 0x86, 0x48, 0xce, 0x3d, 0x03, 0x01, 0x07);
/** 16 bytes more than the key, so that the reduction modulo the group order has no bias. */
const KEY_SEED_BYTES = 48;

export const ECDSA_WITH_SHA256 = new AlgorithmIdentifier({ algorithm: "1.2.840.10045.4.3.2" });

/** Hermes has no global `crypto`, so every random byte comes from `random`. */
export function createPrivateKey(random: RandomSource): Uint8Array {
  return p256.utils.randomSecretKey(random.getRandomBytes(KEY_SEED_BYTES));
}

export function getPublicKeyInfo(privateKey: Uint8Array): SubjectPublicKeyInfo {
  return new SubjectPublicKeyInfo({
    algorithm: new AlgorithmIdentifier({
      algorithm: EC_PUBLIC_KEY_OID,
      parameters: P256_PARAMETERS.slice().buffer,
    }),
    subjectPublicKey: p256.getPublicKey(privateKey, false).slice().buffer,
  });
}

/** Signs the DER encoding of an ASN.1 value. The nonce is deterministic (RFC 6979). */
export function signAsnValue(value: object, privateKey: Uint8Array): ArrayBuffer {
  const message = new Uint8Array(AsnConvert.serialize(value));
  return p256.sign(message, privateKey, { format: "der" }).slice().buffer;
}
