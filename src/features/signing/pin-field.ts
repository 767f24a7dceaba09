import { z } from "zod";

import type { TFunction } from "@/i18n";

export const PIN_LENGTH = { min: 6, max: 12 };

export const PIN_INPUT_PROPS = {
  isPassword: true,
  inputMode: "numeric",
  autoComplete: "off",
  importantForAutofill: "no",
  returnKeyType: "done",
} as const;

export function createPinSchema(t: TFunction): z.ZodString {
  const pattern = new RegExp(`^\\d{${PIN_LENGTH.min},${PIN_LENGTH.max}}$`);
  return z.string().regex(pattern, t("signing.pinFormat", PIN_LENGTH));
}
