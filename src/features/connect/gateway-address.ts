export type ParsedAddress =
  | { serverUrl: string; problem?: undefined }
  | { serverUrl?: undefined; problem: "addressRequired" | "addressInvalid" | "addressInsecure" };

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;
/** A scheme with a missing colon or slash would otherwise be read as a host named "https". */
const MISTYPED_SCHEME_PATTERN = /^https?(?::?\/|:(?!\d))/i;

/** Turns what the user typed into an origin and subpath without a trailing slash. */
export function parseGatewayAddress(input: string, isHttpAllowed: boolean): ParsedAddress {
  const address = input.trim();
  if (address === "") return { problem: "addressRequired" };

  const hasScheme = SCHEME_PATTERN.test(address);
  const href = hasScheme ? address : `https://${address}`;
  if (
    /\s/.test(address) ||
    (!hasScheme && MISTYPED_SCHEME_PATTERN.test(address)) ||
    !URL.canParse(href)
  ) {
    return { problem: "addressInvalid" };
  }

  const { protocol, host, pathname, username, password } = new URL(href);
  if (!["http:", "https:"].includes(protocol) || username !== "" || password !== "")
    return { problem: "addressInvalid" };
  if (protocol === "http:" && !isHttpAllowed) return { problem: "addressInsecure" };
  return { serverUrl: `${protocol}//${host.toLowerCase()}${pathname.replace(/\/+$/, "")}` };
}

/** The address as people write it. An `http://` stays, because it is not the default. */
export function formatGatewayAddress(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, "");
}
