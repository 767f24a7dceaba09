import type { Limits } from "./generated/types.gen";

/** `Limits` has literal types, so a value that differs from the gateway's fails the type check. */
export const LIMITS: Limits = {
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
};
