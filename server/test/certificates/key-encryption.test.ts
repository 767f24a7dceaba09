import { randomBytes } from "node:crypto";

import { decryptPrivateKey, encryptPrivateKey } from "../../src/certificates/key-encryption.js";

const privateKey = randomBytes(138);
const encryptionKey = randomBytes(32);
const stored = encryptPrivateKey(privateKey, "thumbprint", encryptionKey);

it("decrypts what it encrypted", () => {
  expect(decryptPrivateKey(stored, "thumbprint", encryptionKey)).toEqual(privateKey);
});

it("refuses another encryption key", () => {
  expect(() => decryptPrivateKey(stored, "thumbprint", randomBytes(32))).toThrow(/authenticate/);
});

it("refuses a key that was copied to another certificate", () => {
  expect(() => decryptPrivateKey(stored, "other", encryptionKey)).toThrow(/authenticate/);
});
