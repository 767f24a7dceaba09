import { buildAssignment } from "../../../dev/fake-gateway/row-builders";
import { buildCompletion } from "../action-builders";
import { createSyncFixture } from "../sync-fixture";

const MIDDLE_CURSOR = "middle";

/** The next pull gets "third" in a first page and everything else in a second one. */
async function createPagingFixture(reset: "expired" | null = null) {
  const fixture = await createSyncFixture();
  const { store } = fixture.gateway;
  const fullPage = store.getChanges(null);
  const getChanges = store.getChanges.bind(store);
  store.upsertRows({ assignments: [buildAssignment({ id: "fourth" })] });
  const firstPage = {
    ...fullPage,
    changes: { ...fullPage.changes, assignments: [buildAssignment({ id: "third" })] },
    cursor: MIDDLE_CURSOR,
    hasMore: true,
    reset,
  };
  jest.spyOn(store, "getChanges").mockImplementation((cursor) => {
    if (cursor === fullPage.cursor) return firstPage;
    return getChanges(cursor === MIDDLE_CURSOR ? null : cursor);
  });
  const failSecondPage = () => fixture.proxy.setFault("unavailable", { route: /since=middle/ });
  const listAssignmentIds = () => [...fixture.device.getState().replica.assignments.keys()].sort();
  return { ...fixture, failSecondPage, listAssignmentIds };
}

it("keeps a confirmed decision applied until the last page is stored", async () => {
  const { device, failSecondPage } = await createPagingFixture();
  failSecondPage();

  await device.submitActions(buildCompletion("first"));
  await device.restartApp();

  expect(device.getAssignment("first")?.state).toBe("completed");
});

it("keeps the stored page of an interrupted pull", async () => {
  const { device, failSecondPage, listAssignmentIds } = await createPagingFixture();
  failSecondPage();

  await device.runSync();
  await device.restartApp();

  expect(listAssignmentIds()).toEqual(["first", "second", "third"]);
});

it("keeps the old rows while a full download is incomplete", async () => {
  const { device, failSecondPage, listAssignmentIds } = await createPagingFixture("expired");
  failSecondPage();

  await device.runSync();
  await device.restartApp();

  expect(listAssignmentIds()).toEqual(["first", "second"]);
});

describe.each([null, "expired"] as const)("a pull of two pages with reset %s", (reset) => {
  it.each([0, 1, 2, 3, 4, 5, 6, 7])("loses no row when write %i fails", async (writeCount) => {
    const { device, listAssignmentIds } = await createPagingFixture(reset);
    device.adapters.storage.failAfterWrites(writeCount);
    await device.runSync();
    device.adapters.storage.setWritesFailing(false);

    await device.restartApp();
    await device.runSync();

    expect(listAssignmentIds()).toEqual(["first", "fourth", "second", "third"]);
  });
});
