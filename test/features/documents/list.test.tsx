import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildDocument } from "../../../dev/fake-gateway/row-builders";
import { renderApp } from "../../support/render-app";
import { chooseOption, pressButton } from "../../support/screen-actions";
import { findRow } from "../inbox/inbox-actions";

const documents = [
  buildDocument({ name: "Doc: lease", updatedAt: "2020-01-03T00:00:00.000Z" }),
  buildDocument({ name: "Doc: policy", updatedAt: "2020-01-02T00:00:00.000Z", favourite: true }),
  buildDocument({ name: "Doc: notes", updatedAt: "2020-01-01T00:00:00.000Z", status: "draft" }),
];

function listShownNames() {
  return screen
    .queryAllByLabelText(/^Doc: /)
    .map((row) => /^Doc: (\w+)/.exec(row.props.accessibilityLabel ?? row.props["aria-label"])?.[1]);
}

it.each([
  ["Recent", ["lease", "policy", "notes"]],
  ["Favourites", ["policy"]],
  ["Drafts", ["notes"]],
])("lists the documents of %s", async (filter, names) => {
  await renderApp({ rows: { documents }, path: "/documents" });

  await chooseOption(filter);

  await waitFor(() => expect(listShownNames()).toEqual(names));
});

it("adds a document to Downloaded once its file is stored", async () => {
  const document = buildDocument({ name: "Doc: lease" });
  const files = { [document.versions[0]?.storageKey ?? ""]: new Uint8Array() };
  await renderApp({ rows: { documents: [document] }, files, path: "/documents" });
  await chooseOption("Downloaded");
  await screen.findByText("Nothing downloaded");

  await chooseOption("Recent");
  await pressButton("Download for offline: Doc: lease");
  await chooseOption("Downloaded");

  expect(await findRow("Doc: lease")).toBeOnTheScreen();
});

it("opens the card beside the list on a tablet without moving its row", async () => {
  const app = await renderApp({ rows: { documents }, path: "/documents", isTablet: true });

  fireEvent.press(await findRow("Doc: notes"));
  await screen.findByText("Versions");
  await app.syncNow();

  expect(app.getPathname()).toBe("/documents");
  expect(screen.queryByText("Today")).toBeNull();
});
