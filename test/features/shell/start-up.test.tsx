import { act, fireEvent, screen } from "@testing-library/react-native";

import { syncStatusSlice } from "@/sync/engine/sync-status-slice";

import { buildAssignment } from "../../../dev/fake-gateway/row-builders";
import { renderApp } from "../../support/render-app";
import { chooseOption, pressButton } from "../../support/screen-actions";
import { buildStoredDocument } from "../../support/stored-documents";
import { findRow } from "../inbox/inbox-actions";

it("opens an assignment, its card and its file after a restart offline", async () => {
  const { document, files } = buildStoredDocument("terms.txt", "Rent is due monthly", {
    name: "Lease terms",
  });
  const assignment = buildAssignment({
    subject: "Lease",
    attachmentRefs: [{ kind: "document", refId: document.id }],
  });
  const app = await renderApp({
    rows: { assignments: [assignment], documents: [document] },
    files,
  });
  await app.client.files.prefetchFiles();
  await app.setOffline(true);
  await app.restart();

  fireEvent.press(await findRow("Lease"));
  fireEvent.press(await screen.findByText("Lease terms"));
  await pressButton("View");

  expect(await screen.findByText("Rent is due monthly")).toBeOnTheScreen();
});

describe("while only the most urgent assignments are loaded", () => {
  async function renderLoadingInbox() {
    const app = await renderApp({ rows: { assignments: [buildAssignment({ subject: "Lease" })] } });
    act(
      () =>
        void app.client.store.dispatch(
          syncStatusSlice.actions.updateSyncStatus({ loadPhase: "inboxReady" }),
        ),
    );
  }

  it("shows no count", async () => {
    await renderLoadingInbox();

    expect(screen.getByRole("radio", { name: "New" })).toBeOnTheScreen();
  });

  it("does not call a filter empty", async () => {
    await renderLoadingInbox();

    await chooseOption("Done");

    expect(await screen.findByLabelText("Loading")).toBeOnTheScreen();
  });
});
