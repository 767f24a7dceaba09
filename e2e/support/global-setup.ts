import { DEMO_ADMINISTRATOR, DEMO_ORGANISATION_NAME } from "../../dev/demo-organisation/accounts";
import { loadDemoOrganisation } from "../../dev/demo-organisation/load-demo-organisation";
import { ensureAdministrator } from "../../dev/gateway/gateway-admin";
import { startTestGateway } from "../../test/support/test-gateway";
import { startPreview } from "./preview";

/** Workers receive the addresses through the environment. */
export default async function startServers() {
  const preview = await startPreview();
  process.env.PREVIEW_URL = preview.url;
  const gateway = await startTestGateway({ licence: { organisationName: DEMO_ORGANISATION_NAME } });
  process.env.TEST_GATEWAY = JSON.stringify({ settings: gateway.settings, apiKey: gateway.apiKey });

  async function stopServers() {
    await gateway.stop();
    await preview.stop();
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
