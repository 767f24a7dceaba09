import { isAxiosError } from "axios";
import type { ZodType } from "zod";

import { createResponseError, GatewayError } from "./gateway-error";
import { type Client, createClient } from "./generated/client";

const DEFAULT_TIMEOUT_MS = 30_000;

export type GatewayConnection = {
  /** Origin and subpath, without a trailing slash. */
  serverUrl: string;
  token: string | null;
  signal?: AbortSignal;
};

export type RequestOptions = { client: Client; signal?: AbortSignal };

/** One call of the generated SDK, such as `(options) => getDocument({ ...options, path })`. */
export type GatewayRequest = (options: RequestOptions) => Promise<{ data: unknown }>;

export function getAuthorizationHeaders({ token }: GatewayConnection): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

/** Returns the body once it matches `responseSchema`; every HTTP failure is a `GatewayError`. */
export async function sendRequest<Body>(
  connection: GatewayConnection,
  responseSchema: ZodType<Body>,
  request: GatewayRequest,
): Promise<Body> {
  const client = createClient({
    baseURL: connection.serverUrl,
    headers: getAuthorizationHeaders(connection),
    timeout: DEFAULT_TIMEOUT_MS,
    throwOnError: true,
  });
  const response = await request({ client, signal: connection.signal }).catch((error: unknown) => {
    throw convertRequestError(error);
  });
  const body = responseSchema.safeParse(response.data);
  if (!body.success) throw new GatewayError("unexpected_response", { cause: body.error });
  return body.data;
}

function convertRequestError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  // The axios error holds the token and the request body, so it is not kept as the cause.
  if (!error.response) return new GatewayError("no_response");
  const { status, data, headers } = error.response;
  return createResponseError(status, data, headers["retry-after"]);
}
