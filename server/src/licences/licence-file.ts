import type { KeyObject } from "node:crypto";

import { CompactSign, compactVerify } from "jose";
import { z } from "zod";

import { ProblemError } from "../problems/problem-error.js";
import { dateTimeSchema } from "../validation/common.schemas.js";
import { createTextSchema } from "../validation/text.schemas.js";

const ALGORITHM = "EdDSA";

export const licenceSchema = z.object({
  formatVersion: z.literal(1),
  organisation: createTextSchema(255).min(1),
  seats: z.int().min(0),
  providerLicences: z.int().min(0),
  expiresAt: dateTimeSchema,
});
export type Licence = z.infer<typeof licenceSchema>;

export function isLicenceExpired(licence: Licence): boolean {
  return Date.parse(licence.expiresAt) < Date.now();
}

/** A licence file is a compact JWS (RFC 7515) signed with Ed25519. */
export function signLicence(licence: Licence, privateKey: KeyObject): Promise<string> {
  return new CompactSign(Buffer.from(JSON.stringify(licence)))
    .setProtectedHeader({ alg: ALGORITHM })
    .sign(privateKey);
}

export async function verifyLicence(text: string, publicKey: KeyObject): Promise<Licence> {
  try {
    const { payload } = await compactVerify(text, publicKey, { algorithms: [ALGORITHM] });
    return licenceSchema.parse(JSON.parse(new TextDecoder().decode(payload)));
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new ProblemError(
      "invalid_licence",
      `the file is not a licence signed for LICENCE_PUBLIC_KEY (${reason})`,
    );
  }
}
