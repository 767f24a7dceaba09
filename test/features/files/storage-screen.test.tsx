import { fireEvent, screen } from "@testing-library/react-native";

import { renderApp } from "../../support/render-app";
import { buildStoredDocument } from "../../support/stored-documents";

it("shows the usage in Profile", async () => {
  const { document, files } = buildStoredDocument("memo.txt", "a".repeat(2048), {
    favourite: true,
  });
  await renderApp({ rows: { documents: [document] }, files, path: "/profile" });

  expect(
    await screen.findByRole("button", { name: /Offline storage, 2\sKB of 1\sGB/ }),
  ).toBeOnTheScreen();
});

it("keeps the chosen limit after a restart", async () => {
  const app = await renderApp({ path: "/settings/storage" });

  fireEvent.press(await screen.findByRole("radio", { name: /500\sMB/ }));
  await app.restart("/settings/storage");

  expect(await screen.findByText(/of 500\sMB/)).toBeOnTheScreen();
});

it("clears downloaded files after confirmation", async () => {
  const { document, version, files } = buildStoredDocument("memo.txt", "a".repeat(2048));
  const app = await renderApp({
    rows: { documents: [document] },
    files,
    path: "/settings/storage",
  });
  await app.client.files.downloadVersion(version);
  await screen.findByText("1 file on this device");

  fireEvent.press(screen.getByRole("button", { name: "Clear downloaded files" }));
  fireEvent.press(await screen.findByRole("button", { name: "Clear" }));

  expect(await screen.findByText(/Space freed: 2\sKB/)).toBeOnTheScreen();
  expect(app.adapters.files.filesByPath.size).toBe(0);
});
