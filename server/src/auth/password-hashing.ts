import { randomInt } from "node:crypto";

import { hash, verify } from "@node-rs/argon2";

import { createToken, hashToken } from "./tokens.js";

/** Without 0, 1, i, l and o, which are easy to misread. Sixteen of these hold 79 bits. */
const ONE_TIME_ALPHABET = "23456789abcdefghjkmnpqrstuvwxyz";

let decoyHash: Promise<string> | undefined;

/** Argon2id with the library's defaults, which follow OWASP. Keyboards differ in Unicode form. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize("NFC"));
}

/** Takes as long without a hash as with one, so the timing does not reveal which logins exist. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  decoyHash ??= hashPassword(createToken());
  return verify(passwordHash ?? (await decoyHash), password.normalize("NFC"));
}

function createCharacterGroup(): string {
  return Array.from(
    { length: 4 },
    () => ONE_TIME_ALPHABET[randomInt(ONE_TIME_ALPHABET.length)],
  ).join("");
}

export function createOneTimePassword(): string {
  return Array.from({ length: 4 }, createCharacterGroup).join("-");
}

/** Ignores case, spaces and hyphens, because people copy this password by hand. */
export function hashOneTimePassword(password: string): string {
  return hashToken(password.toLowerCase().replaceAll(/[\s-]/g, ""));
}
