import type { z } from "zod";

import { bindValues, type Message } from "./message.js";

const messages = {
  required: { en: "Enter a value", ru: "Укажите значение" },
  tooShort: { en: "Use at least {limit} characters", ru: "Нужно не меньше {limit} символов" },
  tooLong: { en: "Use at most {limit} characters", ru: "Нужно не больше {limit} символов" },
  invalid: { en: "This value is not allowed", ru: "Недопустимое значение" },
};

export function describeIssue(issue: z.core.$ZodIssue): Message {
  if (issue.code === "invalid_type") return messages.required;
  if (issue.code === "too_big")
    return bindValues(messages.tooLong, { limit: Number(issue.maximum) });
  if (issue.code !== "too_small") return messages.invalid;
  return issue.minimum === 1
    ? messages.required
    : bindValues(messages.tooShort, { limit: Number(issue.minimum) });
}
