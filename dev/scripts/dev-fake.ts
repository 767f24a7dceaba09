import { createInterface } from "node:readline";

import { startFakeGateway } from "../fake-gateway/fake-gateway";
import { buildSampleRows } from "../fake-gateway/sample-rows";
import { MODES } from "../fake-gateway/switches";
import { exitWithAnyProcess, formatAddresses, readPorts, startAppServers } from "./app-servers";
import { runScript } from "./run-script";

const MODE_HELP = `Type a mode and press Enter to switch the fake gateway: ${MODES.join(", ")}.`;

runScript(async () => {
  const ports = await readPorts();
  const gateway = await startFakeGateway({ port: ports.gateway, host: "0.0.0.0" });
  gateway.store.upsertRows(buildSampleRows(gateway.store));
  exitWithAnyProcess(await startAppServers(ports));

  console.log(`${formatAddresses(ports)}
  Login              any login and password

${MODE_HELP} Ctrl-C stops everything.`);

  for await (const line of createInterface({ input: process.stdin })) {
    const mode = MODES.find((name) => name === line.trim());
    if (mode) gateway.switches.mode = mode;
    console.log(mode ? `The fake gateway is in mode ${mode}.` : MODE_HELP);
  }
});
