import { getErrorMessage } from "@/features/sync-status/error-message";
import type { TFunction } from "@/i18n";
import { CertStoreError } from "@/platform/cert-store";

import { SigningError } from "./signing-error";

export function getSigningErrorMessage(error: unknown, t: TFunction): string {
  if (error instanceof SigningError) {
    if (error.code === "saveFailed") return t("common.saveFailed");
    return t(`signing.errors.${error.code}`, { name: error.documentName });
  }
  if (!(error instanceof CertStoreError)) return getErrorMessage(error, t);
  if (error.code === "wrong_pin")
    return t("signing.errors.wrongPin", { count: error.remainingAttempts });
  return t(`signing.errors.${error.code}`);
}

export function isWrongPinError(error: unknown): boolean {
  return error instanceof CertStoreError && error.code === "wrong_pin";
}
