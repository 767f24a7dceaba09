/** Adds decimal strings exactly. Returns null if every value is null. */
export function sumDecimals(values: (string | null)[]): string | null {
  const operands = values.filter((value) => value !== null).map((value) => value.split("."));
  if (operands.length === 0) return null;
  const scale = operands.reduce((max, [, fraction = ""]) => Math.max(max, fraction.length), 0);
  const sum = operands.reduce(
    (total, [integer, fraction = ""]) => total + BigInt(integer + fraction.padEnd(scale, "0")),
    0n,
  );
  const digits = (sum < 0n ? -sum : sum).toString().padStart(scale + 1, "0");
  const magnitude = scale === 0 ? digits : `${digits.slice(0, -scale)}.${digits.slice(-scale)}`;
  return sum < 0n ? `-${magnitude}` : magnitude;
}

export function negateDecimal(value: string | null): string | null {
  if (value === null) return null;
  return value.startsWith("-") ? value.slice(1) : `-${value}`;
}
