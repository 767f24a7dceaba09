const SETUP_LINK_PATTERN = /^paraph:\/\/\/?connect\/?\?([^#]*)/i;

/** Returns the address in `paraph://connect?server=…`, or null for any other text. */
export function readSetupLink(text: string): string | null {
  const query = SETUP_LINK_PATTERN.exec(text.trim())?.[1];
  return query === undefined ? null : new URLSearchParams(query).get("server");
}
