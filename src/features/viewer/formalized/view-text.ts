import type {
  FormalizedLineValues,
  FormalizedParty,
  FormalizedView,
} from "@/api/generated/types.gen";
import type { TFunction } from "@/i18n";
import type { Formatters } from "@/i18n/formatters";

/** Every amount is shown as the file states it: nothing here calculates. */

export type TextTools = Formatters & { t: TFunction };

const CURRENCY_SYMBOLS: Record<string, string> = { RUB: "₽", EUR: "€" };
const NO_VAT_RATE = "без ндс";

export function joinParts(parts: readonly (string | null)[], separator = " · "): string {
  return parts.filter(Boolean).join(separator);
}

export function formatMoney(amount: string, view: FormalizedView, tools: TextTools): string {
  const code = view.currencyAlphaCode ?? view.currency;
  const currency = code && (CURRENCY_SYMBOLS[code] ?? code);
  return joinParts([tools.formatAmount(amount, 2), currency], "\u00A0");
}

export function formatNumberAndDate(
  { number, date }: { number: string | null; date: string | null },
  { t, formatDate }: TextTools,
): string {
  return joinParts([number && t("formalized.number", { number }), date && formatDate(date)]);
}

export function getPayableLabel(view: FormalizedView, { t }: TextTools): string {
  if (view.kind === "correction") return t("formalized.total.difference");
  if (view.kind === "creditNote") return t("formalized.total.credit");
  const isGrossTotal = view.taxTotal !== null && view.payableTotal === view.grossTotal;
  return t(isGrossTotal ? "formalized.total.grossTotal" : "formalized.total.payableTotal");
}

export function formatPartyIds(
  party: FormalizedParty,
  view: FormalizedView,
  { t }: TextTools,
): string {
  const hasInn = party.kind !== "foreignCompany" && !view.format.startsWith("UBL");
  return joinParts([
    party.taxId && t(hasInn ? "formalized.inn" : "formalized.taxId", { value: party.taxId }),
    party.kpp && t("formalized.kpp", { value: party.kpp }),
  ]);
}

/** Such as "12 t × 68,000.00 · VAT 20%". */
export function formatLineDetails(
  line: FormalizedLineValues,
  priceBaseQuantity: string | null,
  { t, formatAmount }: TextTools,
): string {
  const quantity = line.quantity && joinParts([formatAmount(line.quantity), line.unit], "\u00A0");
  const price = line.unitPrice && formatAmount(line.unitPrice, 2);
  const priceText =
    price && priceBaseQuantity && Number(priceBaseQuantity) !== 1
      ? t("formalized.pricePer", { price, quantity: formatAmount(priceBaseQuantity) })
      : price;
  const vat =
    line.taxRate?.toLowerCase() === NO_VAT_RATE
      ? t("formalized.noVat")
      : line.taxRate && t("formalized.vat", { value: line.taxRate });
  return joinParts([joinParts([quantity, priceText], " × "), vat]);
}

/** FNS lines state the amount with VAT, UBL lines only the one without. */
export function formatLineAmount(line: FormalizedLineValues, tools: TextTools): string | null {
  const amount = line.grossAmount ?? line.netAmount;
  return amount && tools.formatAmount(amount, 2);
}
