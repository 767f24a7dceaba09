import { createServer } from "node:http";
import path from "node:path";

import sirv from "sirv";

import { DEMO_ADMINISTRATOR, DEMO_ORGANISATION_NAME } from "../../dev/demo-organisation/accounts";
import { loadDemoOrganisation } from "../../dev/demo-organisation/load-demo-organisation";
import { ensureAdministrator } from "../../dev/gateway/gateway-admin";
import { createExpoCommand } from "../../dev/processes/expo";
import { runNode } from "../../dev/processes/node-process";
import { closeServer, listenOnPort } from "../../dev/processes/ports";
import { DEV_DIRECTORY } from "../../dev/project-paths";
import { startTestGateway } from "../../test/support/test-gateway";

async function startStaticPreview() {
  await runNode(
    createExpoCommand(DEV_DIRECTORY, [
      "export",
      "--platform=web",
      "--no-minify",
      "--max-workers=2",
    ]),
  );
  const server = createServer(
    sirv(path.join(DEV_DIRECTORY, "dist"), { single: true, ignores: false }),
  );
  process.env.PREVIEW_URL = `http://localhost:${await listenOnPort(server)}`;
  return server;
}

/** Workers receive the addresses through the environment. `PREVIEW_URL` names a running Metro. */
export default async function startServers() {
  const previewServer = process.env.PREVIEW_URL ? null : await startStaticPreview();
  const gateway = await startTestGateway({ licence: { organisationName: DEMO_ORGANISATION_NAME } });
  process.env.TEST_GATEWAY = JSON.stringify({ settings: gateway.settings, apiKey: gateway.apiKey });

  async function stopServers() {
    await gateway.stop();
    if (previewServer) await closeServer(previewServer);
  }

  try {
    await ensureAdministrator(gateway.settings, DEMO_ADMINISTRATOR);
    await loadDemoOrganisation(gateway);
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
}
