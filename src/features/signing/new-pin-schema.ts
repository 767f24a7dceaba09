import { z } from "zod";

import type { TFunction } from "@/i18n";

import { createPinSchema } from "./pin-field";

/** `secret` is the password at enrolment and the current PIN at a change. */
export type NewPinValues = { secret: string; pin: string; repeatedPin: string };

export function createNewPinSchema(
  secretSchema: z.ZodString,
  t: TFunction,
): z.ZodType<NewPinValues, NewPinValues> {
  return z
    .object({ secret: secretSchema, pin: createPinSchema(t), repeatedPin: z.string() })
    .refine(({ pin, repeatedPin }) => pin === repeatedPin, {
      path: ["repeatedPin"],
      message: t("signing.pinMismatch"),
    });
}
