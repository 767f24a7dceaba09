import type { Language } from "@/i18n/language";

/** Values are decimals with ".", as the gateway stores them. */
export type NumberInput =
  | { status: "valid"; value: string }
  | { status: "ambiguous"; wholeValue: string; fractionValue: string }
  | { status: "invalid" };

const DECIMAL_MARKS = { en: ".", ru: "," } as const;

/** Groups: the sign, the integer with one kind of thousands separator, and the fraction. */
const PATTERNS_BY_DECIMAL_MARK = {
  ".": /^([+-]?)(\d*|[1-9]\d{0,2}(?:(?: \d{3})+|(?:'\d{3})+|(?:,\d{3})+))(?:\.(\d*))?$/,
  ",": /^([+-]?)(\d*|[1-9]\d{0,2}(?:(?: \d{3})+|(?:'\d{3})+|(?:\.\d{3})+))(?:,(\d*))?$/,
};

function parseWithDecimalMark(text: string, decimalMark: "." | ","): string | null {
  const [, sign = "", integer = "", fraction = ""] =
    PATTERNS_BY_DECIMAL_MARK[decimalMark].exec(text) ?? [];
  if (integer === "" && fraction === "") return null;
  const digits = integer.replaceAll(/\D/g, "").replace(/^0+/, "") || "0";
  return (sign === "-" ? "-" : "") + (fraction === "" ? digits : `${digits}.${fraction}`);
}

/**
 * Accepts either decimal mark, because the keypad follows the device's region and not the app's
 * language. The other language's mark before exactly three digits has two readings.
 */
export function parseNumberInput(input: string, language: Language): NumberInput {
  const text = input
    .trim()
    .replaceAll(/\s+/g, " ")
    .replaceAll("’", "'")
    .replace(/^[\u2013\u2212]/, "-");
  const ownMark = DECIMAL_MARKS[language];
  const ownValue = parseWithDecimalMark(text, ownMark);
  const otherValue = parseWithDecimalMark(text, ownMark === "." ? "," : ".");
  if (ownValue !== null && otherValue?.includes(".") && !text.includes(ownMark))
    return { status: "ambiguous", wholeValue: ownValue, fractionValue: otherValue };
  const value = ownValue ?? otherValue;
  return value === null ? { status: "invalid" } : { status: "valid", value };
}

/** Without thousands separators, so that the text always parses back to `value`. */
export function formatNumberInput(value: string, language: Language): string {
  return value.replace(".", DECIMAL_MARKS[language]);
}
