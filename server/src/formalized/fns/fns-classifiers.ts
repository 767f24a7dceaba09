/** Common ISO 4217 codes (ОКВ). */
const CURRENCY_ALPHA_CODES = new Map([
  ["051", "AMD"],
  ["156", "CNY"],
  ["356", "INR"],
  ["392", "JPY"],
  ["398", "KZT"],
  ["417", "KGS"],
  ["643", "RUB"],
  ["756", "CHF"],
  ["784", "AED"],
  ["826", "GBP"],
  ["840", "USD"],
  ["860", "UZS"],
  ["933", "BYN"],
  ["949", "TRY"],
  ["978", "EUR"],
]);

/** Common units (ОКЕИ), for formats that state only the code. */
const UNIT_SYMBOLS = new Map([
  ["006", "м"],
  ["018", "пог. м"],
  ["055", "м²"],
  ["112", "л"],
  ["113", "м³"],
  ["163", "г"],
  ["166", "кг"],
  ["168", "т"],
  ["245", "кВт·ч"],
  ["356", "ч"],
  ["359", "сут"],
  ["362", "мес"],
  ["642", "ед"],
  ["715", "пар"],
  ["778", "упак"],
  ["796", "шт"],
  ["839", "компл"],
  ["876", "усл. ед"],
]);

export function getCurrencyAlphaCode(numericCode: string | null): string | null {
  return numericCode === null ? null : (CURRENCY_ALPHA_CODES.get(numericCode) ?? null);
}

export function getUnitSymbol(unitCode: string | null): string | null {
  return unitCode === null ? null : (UNIT_SYMBOLS.get(unitCode) ?? `ОКЕИ ${unitCode}`);
}
