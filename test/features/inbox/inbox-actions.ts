import { screen } from "@testing-library/react-native";

import type { SyncClient } from "@/sync/sync-client";

export function findRow(subject: string) {
  return screen.findByLabelText(new RegExp(`^${subject}, `));
}

export function queryRow(subject: string) {
  return screen.queryByLabelText(new RegExp(`^${subject}, `));
}

export function listDecisions(app: { client: SyncClient }) {
  return app.client.store.getState().outbox.filter((item) => item.op === "complete");
}
