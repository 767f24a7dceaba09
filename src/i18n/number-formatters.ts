import type { TFunction } from "i18next";

import type { Language } from "./language";

export type NumberFormatters = {
  /** "1,286,400.00" or "1 286 400,00". A string that is not a decimal is returned unchanged. */
  formatAmount: (value: string | number, minimumFractionDigits?: number) => string;
  /** "84 KB", "1.2 MB" */
  formatFileSize: (sizeBytes: number) => string;
  /** "30 s", "2 min" */
  formatDuration: (durationMs: number) => string;
};

const SEPARATORS = {
  en: { group: ",", decimal: "." },
  ru: { group: "\u00A0", decimal: "," },
} as const;
const DECIMAL_PATTERN = /^(-?)(\d+)(?:\.(\d+))?$/;
const KILOBYTE = 1024;
const MEGABYTE = KILOBYTE * 1024;
const GIGABYTE = MEGABYTE * 1024;

export function createNumberFormatters(language: Language, t: TFunction): NumberFormatters {
  // Works on the digits: Intl.NumberFormat on Hermes converts to a double, which rounds long amounts.
  function formatAmount(value: string | number, minimumFractionDigits = 0): string {
    const match = DECIMAL_PATTERN.exec(String(value));
    if (match === null) return String(value);
    const [, sign = "", integerDigits = "", fractionDigits = ""] = match;
    const { group, decimal } = SEPARATORS[language];
    const integer = sign + integerDigits.replaceAll(/\B(?=(\d{3})+$)/g, group);
    const fraction = fractionDigits.padEnd(minimumFractionDigits, "0");
    return fraction === "" ? integer : integer + decimal + fraction;
  }

  function formatFileSize(sizeBytes: number): string {
    const formatInUnit = (unitBytes: number): { size: string } => {
      const size = sizeBytes / unitBytes;
      return { size: formatAmount(Number(size.toFixed(size < 100 ? 1 : 0))) };
    };
    if (sizeBytes >= GIGABYTE) return t("format.gigabytes", formatInUnit(GIGABYTE));
    if (sizeBytes >= MEGABYTE) return t("format.megabytes", formatInUnit(MEGABYTE));
    if (sizeBytes < KILOBYTE) return t("format.bytes", formatInUnit(1));
    return t("format.kilobytes", { size: formatAmount(Math.round(sizeBytes / KILOBYTE)) });
  }

  function formatDuration(durationMs: number): string {
    const secondCount = Math.max(1, Math.ceil(durationMs / 1000));
    return secondCount < 60
      ? t("format.seconds", { count: secondCount })
      : t("format.minutes", { count: Math.round(secondCount / 60) });
  }

  return { formatAmount, formatFileSize, formatDuration };
}
