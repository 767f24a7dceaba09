import { runCli } from "../support/cli.js";
import { useGateway } from "../support/gateway.js";

const gateway = useGateway();
vi.setConfig({ testTimeout: 120_000 });

function runCommand(...commandArguments: string[]) {
  return runCli(commandArguments, { environment: gateway.environment });
}

it("lists one employee's devices as JSON", async () => {
  const [user] = [await gateway.createUser({ login: "anna" }), await gateway.createUser()];

  const { stdout } = await runCommand("device:list", "--login", "Anna");

  expect(JSON.parse(stdout)).toMatchObject([{ id: user.deviceId, model: "iPhone 15" }]);
});

it("assigns a provider licence and releases it", async () => {
  const user = await gateway.createUser();
  const getStatus = async () => (await user.request("get", "/sync")).body.deviceStatus;

  await runCommand("provider-licence:assign", user.deviceId);
  expect(await getStatus()).toMatchObject({ hasProviderLicence: true });

  await runCommand("provider-licence:release", user.deviceId);
  expect(await getStatus()).toMatchObject({ hasProviderLicence: false });
});

it("names a device id that does not exist", async () => {
  const result = await runCommand("provider-licence:assign", "no-such-device");

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining("no-such-device") });
});
