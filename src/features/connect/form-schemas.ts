import { z } from "zod";

import { LIMITS } from "@/api/limits";
import type { TFunction } from "@/i18n";

import { parseGatewayAddress } from "./gateway-address";

export type ConnectValues = { address: string; login: string; password: string };
type NewPasswordValues = { newPassword: string; confirmation: string };

export function createPasswordSchema(t: TFunction): z.ZodString {
  return z.string().min(1, t("connect.passwordRequired"));
}

/** The output's `address` is the gateway's URL. */
export function createConnectSchema(
  t: TFunction,
  isHttpAllowed: boolean,
): z.ZodType<ConnectValues, ConnectValues> {
  return z.object({
    address: z.string().transform((address, context) => {
      const { serverUrl, problem } = parseGatewayAddress(address, isHttpAllowed);
      if (problem === undefined) return serverUrl;
      context.addIssue({ code: "custom", message: t(`connect.${problem}`) });
      return z.NEVER;
    }),
    login: z.string().trim().min(1, t("connect.loginRequired")),
    password: createPasswordSchema(t),
  });
}

export function createNewPasswordSchema(
  t: TFunction,
): z.ZodType<NewPasswordValues, NewPasswordValues> {
  const { passwordMinLength, passwordMaxLength } = LIMITS;
  return z
    .object({
      newPassword: z
        .string()
        .min(passwordMinLength, t("connect.newPassword.tooShort", { limit: passwordMinLength }))
        .max(passwordMaxLength, t("connect.newPassword.tooLong", { limit: passwordMaxLength })),
      confirmation: z.string(),
    })
    .refine(({ newPassword, confirmation }) => newPassword === confirmation, {
      path: ["confirmation"],
      message: t("connect.newPassword.mismatch"),
    });
}
