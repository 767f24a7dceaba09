import {
  EMPTY_SEARCH,
  groupAssignments,
  searchAssignments,
  sortAssignments,
  splitByFilter,
} from "@/features/inbox/inbox-rules";

import { buildAssignment } from "../../../dev/fake-gateway/row-builders";

const NOON = new Date(2027, 0, 11, 12);
const listIds = (rows: { id: string }[]) => rows.map(({ id }) => id);

describe("groupAssignments", () => {
  it.each([
    ["a millisecond ago", new Date(NOON.getTime() - 1), "overdue"],
    ["now", NOON, "today"],
    ["the day's last millisecond", new Date(2027, 0, 11, 23, 59, 59, 999), "today"],
    ["the next midnight", new Date(2027, 0, 12), "later"],
    ["absent", null, "later"],
  ])("groups a deadline that is %s", (_description, deadline, expectedName) => {
    const assignment = buildAssignment({ deadline: deadline?.toISOString() ?? null });

    expect(groupAssignments([assignment], NOON)).toMatchObject([{ name: expectedName }]);
  });

  it("orders the groups Today, Overdue, Later", () => {
    const assignments = [12, 10, 11].map((day) =>
      buildAssignment({ deadline: new Date(2027, 0, day, 18).toISOString() }),
    );

    const names = groupAssignments(assignments, NOON).map(({ name }) => name);

    expect(names).toEqual(["today", "overdue", "later"]);
  });
});

describe("sortAssignments", () => {
  it("puts the nearest deadline first and no deadline last", () => {
    const assignments = [
      buildAssignment({ id: "none" }),
      buildAssignment({ id: "far", deadline: "2027-03-01T00:00:00.000Z" }),
      buildAssignment({ id: "near", deadline: "2027-02-01T00:00:00.000Z" }),
    ];

    expect(listIds(sortAssignments(assignments, "deadline"))).toEqual(["near", "far", "none"]);
  });

  it.each(["receivedAt", "completedAt"] as const)("puts the newest %s first", (sortKey) => {
    const assignments = [
      buildAssignment({ id: "old", [sortKey]: "2027-01-01T00:00:00.000Z" }),
      buildAssignment({ id: "new", [sortKey]: "2027-01-02T00:00:00.000Z" }),
    ];

    expect(listIds(sortAssignments(assignments, sortKey))).toEqual(["new", "old"]);
  });
});

describe("searchAssignments", () => {
  const assignments = [
    buildAssignment({ id: "contract", subject: "Договор поставки", authorName: "Семёнов" }),
    buildAssignment({ id: "budget", kind: "approval", instruction: "See appendix 2" }),
  ];

  it.each([
    ["семенов ДОГОВОР", "contract"],
    ["appendix", "budget"],
  ])("finds %s in the subject, author or instruction", (query, expectedId) => {
    const matches = searchAssignments(assignments, { ...EMPTY_SEARCH, query });

    expect(listIds(matches)).toEqual([expectedId]);
  });

  it("filters by kind", () => {
    const matches = searchAssignments(assignments, { query: " ", kind: "approval" });

    expect(listIds(matches)).toEqual(["budget"]);
  });
});

it("counts new and in-progress assignments as active", () => {
  const assignments = (["new", "inProgress", "completed"] as const).map((state) =>
    buildAssignment({ id: state, state }),
  );

  expect(listIds(splitByFilter(assignments).active)).toEqual(["new", "inProgress"]);
});
