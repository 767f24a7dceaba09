import { fireEvent, screen } from "@testing-library/react-native";

import type { SyncClient } from "@/sync/sync-client";

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

export async function chooseOption(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("radio", { name }));
}

export function findRow(subject: string) {
  return screen.findByLabelText(new RegExp(`^${subject}, `));
}

export function queryRow(subject: string) {
  return screen.queryByLabelText(new RegExp(`^${subject}, `));
}

export function listDecisions(app: { client: SyncClient }) {
  return app.client.store.getState().outbox.filter((item) => item.op === "complete");
}
