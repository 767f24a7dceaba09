import { createHash, randomBytes } from "node:crypto";
import type { IncomingMessage } from "node:http";

export function createToken(): string {
  return randomBytes(32).toString("base64url");
}

/** For random secrets only. A password that a person chose needs `hashPassword`. */
export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("hex");
}

export function readBearerToken({ headers }: IncomingMessage): string {
  return /^Bearer +(\S+)$/i.exec(headers.authorization ?? "")?.[1] ?? "";
}
