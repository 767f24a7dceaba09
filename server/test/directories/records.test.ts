import { DirectoryQueriesService } from "../../src/directories/directory-queries.service.js";
import { useGateway } from "../support/gateway.js";

const gateway = useGateway();

const buildRecord = (id: string, overrides: object = {}) => ({
  id,
  directoryName: "Counterparties",
  title: "Severstroy",
  fields: {},
  ...overrides,
});

const saveRecords = (records: object[], deletedIds: string[] = []) =>
  gateway.requestIntegration("put", "/integration/records").send({ records, deletedIds });

async function createSyncedUser() {
  const user = await gateway.createUser();
  const { cursor } = await user.pullAll();
  return () => user.pullAll(cursor);
}

it("sends a record with its fields in the given order", async () => {
  const pullChanges = await createSyncedUser();

  await saveRecords([
    buildRecord("ordered", { fields: { "Tax number": "1", City: "Tver" } }),
  ]).expect(200);

  const [record] = (await pullChanges()).changes.records;
  expect(Object.keys(record.fields)).toEqual(["Tax number", "City"]);
});

it("resends only the records that changed", async () => {
  await saveRecords([buildRecord("same"), buildRecord("renamed")]).expect(200);
  const pullChanges = await createSyncedUser();
  const renamedRecord = buildRecord("renamed", { title: "Yugstroy" });

  await saveRecords([buildRecord("same"), renamedRecord]).expect(200);

  expect((await pullChanges()).changes.records).toEqual([renamedRecord]);
});

it("sends a deletion for a deleted record", async () => {
  await saveRecords([buildRecord("deleted")]).expect(200);
  const pullChanges = await createSyncedUser();

  await saveRecords([], ["deleted"]).expect(200);

  expect((await pullChanges()).deletions).toEqual([{ entity: "records", id: "deleted" }]);
});

it("finds a record by words of its title and fields, ignoring case and ё", async () => {
  const record = buildRecord("found", { title: "ИП Семёнов", fields: { Город: "Пермь" } });
  await saveRecords([record, buildRecord("other", { title: "ИП Семёнов" })]).expect(200);

  const page = await gateway
    .get(DirectoryQueriesService)
    .searchRecords({ directoryName: null, query: "ПЕРМЬ семенов", offset: 0, limit: 10 });

  expect(page).toEqual({ records: [record], totalCount: 1 });
});

it("stores a batch that spans several statements", async () => {
  const records = Array.from({ length: 10_001 }, (_, index) =>
    buildRecord(`site-${index}`, { directoryName: "Sites" }),
  );

  await saveRecords(records).expect(200, { count: 10_001 });

  expect(await gateway.get(DirectoryQueriesService).listDirectories()).toContainEqual({
    directoryName: "Sites",
    recordCount: 10_001,
  });
});
