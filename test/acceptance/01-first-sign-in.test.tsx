import { screen } from "@testing-library/react-native";

import { submitConnectForm } from "../support/connect-form";
import { mountApp } from "../support/mount-app";
import { createEmployee, startTestGateway, type TestGateway } from "../support/test-gateway";

let gateway: TestGateway;
beforeAll(async () => void (gateway = await startTestGateway()));
afterAll(() => gateway.stop());

it("opens Inbox with the last sync time after the first sign-in", async () => {
  const user = await createEmployee(gateway);
  const author = await createEmployee(gateway, "Mark Ellis");
  await gateway.integration.putTasks([
    { id: "report", authorId: author.id, subject: "Check the report", performerIds: [user.id] },
  ]);
  const app = await mountApp(gateway.url);

  await submitConnectForm(` ${app.proxy.url}/ `, user);

  expect(await screen.findByRole("heading", { name: "Inbox" })).toBeOnTheScreen();
  expect(screen.getByText(/^Last sync today, \d\d:\d\d$/)).toBeOnTheScreen();
  expect(await screen.findByText("Check the report")).toBeOnTheScreen();
});
