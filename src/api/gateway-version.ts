import coerce from "semver/functions/coerce";
import satisfies from "semver/functions/satisfies";

import { GatewayError } from "./gateway-error";
import { type GatewayConnection, sendRequest } from "./gateway-request";
import { getVersion } from "./generated/sdk.gen";
import type { VersionInfo } from "./generated/types.gen";
import { zVersionInfo } from "./generated/zod.gen";

const SUPPORTED_BACKEND_VERSIONS = ">=4.0.0 <6.0.0";
const VERSION_TIMEOUT_MS = 10_000;

export function assertSupportedBackend(backendVersion: string): void {
  const version = coerce(backendVersion);
  if (version === null || !satisfies(version, SUPPORTED_BACKEND_VERSIONS)) {
    throw new GatewayError("unsupported_version");
  }
}

/** Rejects with `gateway_unreachable` or `unsupported_version` unless the gateway is usable. */
export async function checkGateway({
  serverUrl,
  signal,
}: Omit<GatewayConnection, "token">): Promise<VersionInfo> {
  const versionInfo = await sendRequest(
    { serverUrl, signal, token: null },
    zVersionInfo,
    (options) => getVersion({ ...options, timeout: VERSION_TIMEOUT_MS }),
  ).catch((cause: unknown) => {
    throw new GatewayError("gateway_unreachable", { cause });
  });
  assertSupportedBackend(versionInfo.backendVersion);
  return versionInfo;
}
