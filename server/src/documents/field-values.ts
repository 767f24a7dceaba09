/** Applies `values` over `fields`. An empty value is stored as an absent key. */
export function mergeFieldValues(
  fields: Record<string, string>,
  values: Record<string, string>,
): Record<string, string> {
  const entries = Object.entries({ ...fields, ...values });
  return Object.fromEntries(entries.filter(([, value]) => value !== ""));
}
