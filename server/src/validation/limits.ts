import { z } from "zod";

/** Text limits count code points. */
export const LIMITS = {
  taskSubjectLength: 250,
  documentNameLength: 255,
  taskBodyLength: 20_000,
  commentLength: 4000,
  performerCount: 200,
  attachmentCount: 100,
  subtaskDepth: 50,
  fileSizeBytes: 52_428_800,
  fieldValueLength: 4000,
  passwordMinLength: 8,
  passwordMaxLength: 200,
} as const;

// Published as literals, so that the compiler checks the app's constants against these.
z.object(
  Object.fromEntries(Object.entries(LIMITS).map(([name, value]) => [name, z.literal(value)])),
).register(z.globalRegistry, { id: "Limits" });
