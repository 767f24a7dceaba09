import type { VNode } from "preact";

import type { ConsolePage } from "../http/console-page.js";
import { Banner, Card } from "../ui/containers.js";
import { usePage } from "../ui/page-context.js";
import { messages } from "./overview.messages.js";

function getGatewayAddress({ publicUrl, request }: ConsolePage): string {
  return publicUrl ?? `${request.protocol}://${request.host}`;
}

export function buildSetupLink(page: ConsolePage): string {
  return `paraph://connect?server=${encodeURIComponent(getGatewayAddress(page))}`;
}

export function SetupCard(): VNode {
  const page = usePage();
  return (
    <Card title={messages.setup}>
      <img
        class="setup-code"
        src={page.buildUrl("setup-code.svg")}
        alt={page.t(messages.setupCode)}
        width="216"
        height="216"
      />
      <p class="secondary">{page.t(messages.setupHint)}</p>
      <div class="field">
        <p class="caption">{page.t(messages.address)}</p>
        <code>{getGatewayAddress(page)}</code>
      </div>
      <div class="field">
        <p class="caption">{page.t(messages.setupLink)}</p>
        <code>{buildSetupLink(page)}</code>
      </div>
      {!page.publicUrl && <Banner tone="accent">{page.t(messages.noPublicUrl)}</Banner>}
    </Card>
  );
}
