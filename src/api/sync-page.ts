import { z } from "zod";

import { GatewayError } from "./gateway-error";
import { type GatewayConnection, sendRequest } from "./gateway-request";
import { assertSupportedBackend } from "./gateway-version";
import { getChanges } from "./generated/sdk.gen";
import type { SyncPage } from "./generated/types.gen";
import { zSyncPage } from "./generated/zod.gen";
import { parseJsonOrText } from "./parse-json";

const PAGE_TIMEOUT_MS = 120_000;

/** Compiled on first use, because a page holds up to 2,000 rows and a launch may pull none. */
let pageSchema: typeof zSyncPage | undefined;

/** `json` is the text that `page` was parsed from; storing it saves serialising the rows again. */
export type ReceivedPage = { page: SyncPage; json: string };

export async function fetchSyncPage(
  connection: GatewayConnection,
  cursor: string | null,
): Promise<ReceivedPage> {
  let json = "";
  const page = await sendRequest(connection, z.unknown(), (options) =>
    getChanges({
      ...options,
      query: { since: cursor ?? undefined },
      timeout: PAGE_TIMEOUT_MS,
      transformResponse(text: string) {
        json = text;
        return parseJsonOrText(text);
      },
    }),
  );
  if (!isSyncPage(page)) throw new GatewayError("unexpected_response");
  assertSupportedBackend(page.deviceStatus.backendVersion);
  return { page, json };
}

/** Unlike parsing, validating builds no copy of the rows. */
function isSyncPage(value: unknown): value is SyncPage {
  pageSchema ??= z.compile(zSyncPage);
  return z.validate(pageSchema, value);
}
