import { screen } from "@testing-library/react-native";

import { submitConnectForm } from "../support/connect-form";
import { mountApp } from "../support/mount-app";
import { createEmployee, startTestGateway, type TestGateway } from "../support/test-gateway";

let gateway: TestGateway;
beforeAll(
  async () => void (gateway = await startTestGateway({ settings: { BACKEND_VERSION: "3.9.0" } })),
);
afterAll(() => gateway.stop());

it("stays on Connect when the back end's version is unsupported", async () => {
  const user = await createEmployee(gateway);
  const app = await mountApp(gateway.url);

  await submitConnectForm(app.proxy.url, user);

  expect(
    await screen.findByRole("alert", { name: "Unsupported server version" }),
  ).toBeOnTheScreen();
  expect(app.getPathname()).toBe("/connect");
});
