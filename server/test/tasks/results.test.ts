import { CLI_ACTOR } from "../../src/audit/actor.js";
import { OrganisationService } from "../../src/organisation/organisation.service.js";
import { resultPageSchema } from "../../src/tasks/results/results.schemas.js";
import { taskResults } from "../../src/tasks/results/results.tables.js";
import { useGateway } from "../support/gateway.js";
import { createUsers, decideTask, getDaysAgo, startTask } from "./task-actions.js";

const gateway = useGateway();

async function getResults(since?: string) {
  const response = await gateway
    .requestIntegration("get", "/integration/results")
    .query({ since })
    .expect(200);
  return resultPageSchema.parse(response.body);
}

const buildResultRow = (id: string) => ({
  result: {
    id,
    event: "taskStarted",
    taskId: id,
    occurredAt: getDaysAgo(0),
    decision: null,
  } as const,
});

it("reports the start, the decision and the outcome in order", async () => {
  const { cursor } = await getResults();
  const [author, performer] = await createUsers(gateway, 2);
  const taskId = await startTask(author, [performer]);
  await decideTask(performer, taskId, { result: "rejected", comment: "Too late" });

  expect((await getResults(cursor)).results).toMatchObject([
    { event: "taskStarted", taskId },
    {
      event: "assignmentCompleted",
      decision: { performerId: performer.id, result: "rejected", comment: "Too late" },
    },
    { event: "taskRejected", taskId },
  ]);
});

it("reports a result that commits after a later one was read", async () => {
  const cursor = await gateway.database.transaction(async (transaction) => {
    await transaction.insert(taskResults).values(buildResultRow("slow"));
    await gateway.database.insert(taskResults).values(buildResultRow("fast"));
    return (await getResults()).cursor;
  });

  expect((await getResults(cursor)).results).toMatchObject([{ id: "slow" }]);
});

it("reports each result of concurrent writers exactly once", async () => {
  let { cursor } = await getResults();
  const authors = await createUsers(gateway, 8);
  const writing = Promise.all(
    authors.flatMap((author) => [1, 2, 3, 4, 5].map(() => startTask(author, [author]))),
  );
  const reportedIds: string[] = [];

  while (reportedIds.length < 40) {
    const page = await getResults(cursor);
    reportedIds.push(...page.results.map(({ taskId }) => taskId));
    cursor = page.cursor;
  }

  expect(reportedIds.toSorted()).toEqual((await writing).toSorted());
});

it("starts again from the first result after a restore", async () => {
  await gateway.database.insert(taskResults).values(buildResultRow("restored"));
  const { cursor, results } = await getResults();

  await gateway.get(OrganisationService).rotateEpoch(CLI_ACTOR);

  expect(await getResults(cursor)).toMatchObject({ isReset: true, results });
});

it("splits more than 1,000 results into pages", async () => {
  const { cursor } = await getResults();
  await gateway.database
    .insert(taskResults)
    .values(Array.from({ length: 1001 }, (_, index) => buildResultRow(`r${index}`)));

  const firstPage = await getResults(cursor);

  expect(firstPage.hasMore).toBe(true);
  expect(await getResults(firstPage.cursor)).toMatchObject({
    hasMore: false,
    results: [{ id: "r1000" }],
  });
});
