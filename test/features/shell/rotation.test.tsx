import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import {
  buildAssignment,
  buildDocument,
  buildRecord,
  buildTask,
  FAKE_USER,
} from "../../../dev/fake-gateway/row-builders";
import { renderApp } from "../../support/render-app";

const rows = {
  assignments: [buildAssignment({ id: "lease", subject: "Lease" })],
  tasks: [buildTask({ id: "lease", subject: "Lease", authorId: FAKE_USER.id })],
  documents: [buildDocument({ id: "lease", name: "Lease" })],
  records: [buildRecord({ id: "lease", title: "Lease", directoryName: "Sites" })],
};

async function openDetailPane(path: string) {
  const app = await renderApp({ rows, path, isTablet: true });
  fireEvent.press(await screen.findByText("Lease"));
  await screen.findByRole("heading", { name: "Lease" });
  return app;
}

function rotateToPortrait() {
  act(() => Dimensions.set({ window: { width: 744, height: 1133, scale: 2, fontScale: 1 } }));
}

it.each([
  ["/", "/assignment/lease"],
  ["/tasks", "/task/lease"],
  ["/documents", "/document/lease"],
  ["/directories?name=Sites", "/record/lease"],
])("continues the selection of %s as %s in a narrow window", async (path, expectedPath) => {
  const app = await openDetailPane(path);

  rotateToPortrait();

  await waitFor(() => expect(app.getPathname()).toBe(expectedPath));
});

it("keeps a comment that was typed in the pane", async () => {
  await openDetailPane("/");
  fireEvent.changeText(screen.getByLabelText("Comment"), "Rent is fine");

  rotateToPortrait();

  await screen.findByRole("button", { name: "Back" });
  expect(screen.getByLabelText("Comment")).toHaveDisplayValue("Rent is fine");
});
