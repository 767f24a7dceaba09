import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import { gcm } from "@noble/ciphers/aes.js";
import { scryptAsync } from "@noble/hashes/scrypt.js";
import { z } from "zod";

import type { RandomSource } from "../adapters";

/** About 0.6 s on Hermes. The secure store and the attempt limit are the main protection. */
const SCRYPT_COST = 2 ** 12;
const SALT_BYTES = 16;
const NONCE_BYTES = 12;

export const wrappedKeySchema = z.object({
  scryptCost: z.int(),
  salt: z.string(),
  nonce: z.string(),
  ciphertext: z.string(),
});

export type WrappedKey = z.infer<typeof wrappedKeySchema>;

function deriveKey(pin: string, salt: Uint8Array, scryptCost: number): Promise<Uint8Array> {
  return scryptAsync(pin, salt, { N: scryptCost, r: 8, p: 1, dkLen: 32 });
}

export async function wrapKey(
  privateKey: Uint8Array,
  pin: string,
  random: RandomSource,
): Promise<WrappedKey> {
  const salt = random.getRandomBytes(SALT_BYTES);
  const nonce = random.getRandomBytes(NONCE_BYTES);
  const ciphertext = gcm(await deriveKey(pin, salt, SCRYPT_COST), nonce).encrypt(privateKey);
  return {
    scryptCost: SCRYPT_COST,
    salt: toBase64(salt),
    nonce: toBase64(nonce),
    ciphertext: toBase64(ciphertext),
  };
}

/** Returns null for a wrong `pin`, which AES-GCM reports as an invalid tag. */
export async function unwrapKey(wrappedKey: WrappedKey, pin: string): Promise<Uint8Array | null> {
  const key = await deriveKey(pin, fromBase64(wrappedKey.salt), wrappedKey.scryptCost);
  const cipher = gcm(key, fromBase64(wrappedKey.nonce));
  const ciphertext = fromBase64(wrappedKey.ciphertext);
  try {
    return cipher.decrypt(ciphertext);
  } catch {
    return null;
  }
}
