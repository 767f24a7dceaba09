import { generateKeyPairSync } from "node:crypto";

import { signLicence, type Licence } from "../../src/licences/licence-file.js";

export const LICENCE_KEYS = generateKeyPairSync("ed25519");

export const LICENCE_PUBLIC_KEY = LICENCE_KEYS.publicKey
  .export({ type: "spki", format: "pem" })
  .toString();

export function issueLicence(
  overrides: Partial<Licence> = {},
  privateKey = LICENCE_KEYS.privateKey,
) {
  return signLicence(
    {
      formatVersion: 1,
      organisation: "Northwind",
      seats: 10_000,
      providerLicences: 1000,
      expiresAt: "2999-01-01T00:00:00.000Z",
      ...overrides,
    },
    privateKey,
  );
}
