/** The first message in a field's `meta.errors`, whether a validator gave a string or a zod issue. */
export function getFieldError(
  errors: readonly (string | { message: string } | undefined)[],
): string | undefined {
  const error = errors.find((candidate) => candidate !== undefined);
  return typeof error === "string" ? error : error?.message;
}
