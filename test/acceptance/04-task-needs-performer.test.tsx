import { screen } from "@testing-library/react-native";

import { selectOutboxItems } from "@/sync/outbox/outbox-slice";

import { mountApp } from "../support/mount-app";
import { pressButton, typeText } from "../support/screen-actions";
import { createEmployee, startTestGateway, type TestGateway } from "../support/test-gateway";

let gateway: TestGateway;

beforeAll(async () => {
  gateway = await startTestGateway();
});

afterAll(() => gateway.stop());

it.each(["Save draft", "Start"])(
  "blocks %s offline when the task has no performer",
  async (buttonName) => {
    const app = await mountApp(gateway.url, {
      user: await createEmployee(gateway),
      path: "/tasks",
    });
    await app.setOffline(true);
    await pressButton("New task");
    await typeText("Subject", "Check the delivery schedule");

    await pressButton(buttonName);

    expect(await screen.findByText("Add a performer")).toBeOnTheScreen();
    expect(app.getPathname()).toBe("/task/new");
    expect(selectOutboxItems(app.client.store.getState())).toEqual([]);
  },
);
