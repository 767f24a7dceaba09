import { GatewayError } from "@/api/gateway-error";
import type { TFunction } from "@/i18n";

/** An action fails either at the gateway or, when the error has no code, in the device's storage. */
export function getErrorMessage(error: unknown, t: TFunction): string {
  return error instanceof GatewayError ? t(`errors.${error.code}`) : t("common.saveFailed");
}
