import { createPublicKey, type KeyObject } from "node:crypto";
import { resolve } from "node:path";

import express from "express";
import { z } from "zod";

import { backendVersionSchema } from "../version/version.schemas.js";

function parseLicencePublicKey(pem: string, context: z.RefinementCtx): KeyObject {
  try {
    // Environment files often hold a line break as the two characters \n.
    const key = createPublicKey(pem.replaceAll("\\n", "\n"));
    if (key.asymmetricKeyType === "ed25519") return key;
    context.addIssue(`must be an Ed25519 key, not ${key.asymmetricKeyType}`);
  } catch (error) {
    context.addIssue(`must be the text of a PEM public key (${String(error)})`);
  }
  return z.NEVER;
}

function checkProxyAddresses(addresses: string, context: z.RefinementCtx): void {
  try {
    express().set("trust proxy", addresses);
  } catch (error) {
    context.addIssue(`must be a proxy count or a list of addresses (${String(error)})`);
  }
}

function splitList(text: string): string[] {
  return text.split(",").map((item) => item.trim());
}

export const settingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "must be a postgres:// address" }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(20),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  TRUST_PROXY: z
    .union([z.coerce.number().int().min(0), z.string().superRefine(checkProxyAddresses)])
    .default(0),
  CORS_ORIGINS: z.string().transform(splitList).default([]),
  FILE_DIRECTORY: z
    .string()
    .default("data/files")
    .transform((path) => resolve(path)),
  LICENCE_PUBLIC_KEY: z.string().transform(parseLicencePublicKey).optional(),
  SIGNING_KEY_ENCRYPTION_KEY: z
    .base64()
    .transform((base64) => Buffer.from(base64, "base64"))
    .refine((key) => key.length === 32, "must be 32 bytes in base64: openssl rand -base64 32")
    .optional(),
  BACKEND_VERSION: backendVersionSchema.default("5.0.0"),
  SESSION_IDLE_DAYS: z.coerce.number().positive().max(3650).default(30),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});
export type Settings = z.infer<typeof settingsSchema>;
