import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";

const FORMAT_VERSION = 1;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const TAG_OFFSET = 1 + NONCE_BYTES;
const CIPHERTEXT_OFFSET = TAG_OFFSET + TAG_BYTES;

/**
 * Returns format version, nonce, tag and AES-256-GCM ciphertext. `thumbprint` is authenticated,
 * so a key copied to another certificate's row does not decrypt.
 */
export function encryptPrivateKey(
  keyDer: Buffer,
  thumbprint: string,
  encryptionKey: Buffer,
): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv("aes-256-gcm", encryptionKey, nonce);
  cipher.setAAD(Buffer.from(thumbprint));
  const ciphertext = Buffer.concat([cipher.update(keyDer), cipher.final()]);
  return Buffer.concat([Buffer.of(FORMAT_VERSION), nonce, cipher.getAuthTag(), ciphertext]);
}

export function decryptPrivateKey(
  stored: Buffer,
  thumbprint: string,
  encryptionKey: Buffer,
): Buffer {
  if (stored[0] !== FORMAT_VERSION) {
    throw new Error(`Encrypted key of ${thumbprint} has unknown format version ${stored[0]}`);
  }
  const decipher = createDecipheriv("aes-256-gcm", encryptionKey, stored.subarray(1, TAG_OFFSET));
  decipher.setAAD(Buffer.from(thumbprint));
  decipher.setAuthTag(stored.subarray(TAG_OFFSET, CIPHERTEXT_OFFSET));
  return Buffer.concat([decipher.update(stored.subarray(CIPHERTEXT_OFFSET)), decipher.final()]);
}
