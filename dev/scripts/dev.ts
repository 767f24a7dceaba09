import { parseArgs } from "node:util";

import {
  COLLEAGUE_ACCOUNTS,
  DEMO_ACCOUNTS,
  DEMO_ADMINISTRATOR,
} from "../demo-organisation/accounts";
import { deleteDevelopmentData, startDevelopmentGateway } from "../gateway/development-gateway";
import { exitWithAnyProcess, formatAddresses, readPorts, startAppServers } from "./app-servers";
import { runScript } from "./run-script";

runScript(async () => {
  const { values } = parseArgs({ options: { reset: { type: "boolean" } } });
  const ports = await readPorts();
  if (values.reset) await deleteDevelopmentData();

  const gateway = await startDevelopmentGateway(ports.gateway);
  exitWithAnyProcess([gateway, ...(await startAppServers(ports))]);

  const { en, ru } = DEMO_ACCOUNTS;
  console.log(`${formatAddresses(ports)}
  Login in English   ${en.login} / ${en.password}
  Login in Russian   ${ru.login} / ${ru.password}
  Their colleagues   ${COLLEAGUE_ACCOUNTS.en.login}, ${COLLEAGUE_ACCOUNTS.ru.login} (same password)
  Console            http://localhost:${ports.gateway}/console
  Console login      ${DEMO_ADMINISTRATOR.login} / ${DEMO_ADMINISTRATOR.password}

Paraph is running. Ctrl-C stops it.`);
});
