import { getDayTime } from "../demo-dates";
import type { DemoTask } from "../demo-task";

export const startedTasks: DemoTask[] = [
  {
    id: "approve-budget",
    kind: "approval",
    routing: "sequential",
    authorId: "a.belova",
    performerIds: ["d.sokolov", "m.kuznetsova", "s.orlov"],
    subject: "Budget for the first quarter",
    body: "The second version includes the lower warehouse rent. Please confirm your lines.",
    createdAt: getDayTime(-2, "17:30"),
    deadline: getDayTime(2, "18:00"),
    attachmentRefs: [{ kind: "document", refId: "budget-memo" }],
    results: [
      {
        performerId: "d.sokolov",
        result: "approved",
        comment: "Agrees with the December close.",
        completedAt: getDayTime(-1, "12:10"),
      },
    ],
  },
  {
    id: "price-shelter",
    authorId: "a.belova",
    performerIds: ["r.gusev"],
    subject: "Get a price for a temporary steel shelter",
    body: "The beams are standing in the snow. My notes from the visit are attached.",
    createdAt: getDayTime(-4, "18:05"),
    deadline: getDayTime(-1, "18:00"),
    attachmentRefs: [{ kind: "document", refId: "site-visit-notes" }],
    readByIds: ["r.gusev"],
  },
  {
    id: "approve-prepayment",
    kind: "approval",
    authorId: "a.belova",
    performerIds: ["o.novikova"],
    subject: "Prepay the crane hire for a 6% discount",
    body: "Baltic Crane offers the discount for three weeks paid ahead.",
    createdAt: getDayTime(-3, "10:45"),
    deadline: getDayTime(2, "18:00"),
    attachmentRefs: [{ kind: "record", refId: "baltic-crane" }],
    results: [
      {
        performerId: "o.novikova",
        result: "rejected",
        comment: "Their contract has no refund if the site is not ready.",
        completedAt: getDayTime(-1, "17:35"),
      },
    ],
  },
];
