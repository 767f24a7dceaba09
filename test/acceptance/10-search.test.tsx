import { randomUUID } from "node:crypto";

import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { findRow, queryRow } from "../features/inbox/inbox-actions";
import { mountApp } from "../support/mount-app";
import { typeText } from "../support/screen-actions";
import { createEmployee, startTestGateway, type TestGateway } from "../support/test-gateway";

const FIELD_LABEL = "Name, number or author";
const OFFLINE_NOTE = "Offline. Searching only what is on this device.";
const CACHED_NAME = "Договор поставки";
const GATEWAY_NAME = "Договор аренды";

let gateway: TestGateway;

async function importDocument(card: { name: string; regNumber: string; authorId: string }) {
  const id = randomUUID();
  await gateway.integration.putFile(id, Buffer.from(card.name));
  const versions = [{ id, fileName: "contract.txt", mime: "text/plain" }];
  const isOrganisationWide = card.name === GATEWAY_NAME;
  await gateway.integration.putDocuments([
    { ...card, id, typeId: "contract", isOrganisationWide, versions },
  ]);
}

beforeAll(async () => {
  gateway = await startTestGateway();
  await gateway.integration.putDocumentTypes([{ id: "contract", name: "Contract" }]);
  const colleague = await createEmployee(gateway, "Пётр Семёнов");
  await importDocument({ name: GATEWAY_NAME, regNumber: "Д-2027/015", authorId: colleague.id });
});
afterAll(() => gateway.stop());

/** The user's own document is in the cache; the colleague's is only on the gateway. */
async function openSearch() {
  const user = await createEmployee(gateway, "Игорь Семёнов");
  await importDocument({ name: CACHED_NAME, regNumber: "Д-2027/014", authorId: user.id });
  return mountApp(gateway.url, { user, path: "/search" });
}

it("finds a document on the gateway by its number and opens its card", async () => {
  await openSearch();

  await typeText(FIELD_LABEL, "Д-2027/015");
  fireEvent.press(await findRow(GATEWAY_NAME));

  expect(await screen.findByText("Versions")).toBeOnTheScreen();
});

it("drops the gateway's results and shows the note once offline", async () => {
  const app = await openSearch();
  await typeText(FIELD_LABEL, "Д-2027/01");
  await findRow(GATEWAY_NAME);

  await app.setOffline(true);
  await app.syncNow();

  expect(await screen.findByText(OFFLINE_NOTE)).toBeOnTheScreen();
  expect(queryRow(CACHED_NAME)).toBeOnTheScreen();
  await waitFor(() => expect(queryRow(GATEWAY_NAME)).toBeNull());
});

describe.each(["ДОГОВОР", "семенов"])("the query %s", (query) => {
  it("matches despite case and ё online", async () => {
    await openSearch();

    await typeText(FIELD_LABEL, query);

    expect(await findRow(GATEWAY_NAME)).toBeOnTheScreen();
  });

  it("matches despite case and ё offline", async () => {
    const app = await openSearch();
    await app.setOffline(true);

    await typeText(FIELD_LABEL, query);

    await screen.findByText(OFFLINE_NOTE);
    expect(queryRow(CACHED_NAME)).toBeOnTheScreen();
  });
});
