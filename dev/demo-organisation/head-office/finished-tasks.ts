import { getDayTime } from "../demo-dates";
import type { DemoTask } from "../demo-task";

export const finishedTasks: DemoTask[] = [
  {
    id: "reject-lease",
    kind: "approval",
    routing: "sequential",
    authorId: "o.novikova",
    performerIds: ["a.volkov", "a.belova", "s.orlov"],
    subject: "Warehouse lease in Domodedovo",
    body: "The landlord’s first offer for block C.",
    createdAt: getDayTime(-11, "11:30"),
    deadline: getDayTime(-7, "18:00"),
    attachmentRefs: [{ kind: "record", refId: "yuzhny-terminal" }],
    results: [
      {
        performerId: "a.volkov",
        result: "approved",
        comment: "The location works for us.",
        completedAt: getDayTime(-10, "09:50"),
      },
      {
        performerId: "a.belova",
        result: "rejected",
        comment: "An 8% yearly rise is above our budget. Please ask for 5%.",
        completedAt: getDayTime(-8, "14:25"),
      },
    ],
  },
  {
    id: "review-delivery-note",
    kind: "review",
    authorId: "a.volkov",
    performerIds: ["a.belova", "i.lebedeva"],
    subject: "Severstroy delivery received in full",
    body: "One box was torn, but nothing is missing. The scan is attached.",
    createdAt: getDayTime(-5, "13:15"),
    deadline: getDayTime(-3, "18:00"),
    attachmentRefs: [{ kind: "document", refId: "delivery-note" }],
    results: [
      {
        performerId: "i.lebedeva",
        result: "done",
        comment: "Posted to stock.",
        completedAt: getDayTime(-5, "16:00"),
      },
      { performerId: "a.belova", result: "done", completedAt: getDayTime(-4, "09:12") },
    ],
  },
  {
    id: "approve-laptops",
    kind: "approval",
    authorId: "k.egorov",
    performerIds: ["a.belova"],
    subject: "Six laptops for the sales team",
    body: "The current ones are five years old. The total is 540,000 roubles.",
    createdAt: getDayTime(-2, "11:00"),
    deadline: getDayTime(1, "18:00"),
    attachmentRefs: [{ kind: "record", refId: "cc-it" }],
    results: [
      {
        performerId: "a.belova",
        result: "approved",
        comment: "Within the IT budget.",
        completedAt: getDayTime(-1, "09:20"),
      },
    ],
  },
  {
    id: "reconcile-volga",
    authorId: "a.belova",
    performerIds: ["i.lebedeva"],
    subject: "Reconcile the account with Volga Cement",
    body: "Their statement shows 84,000 roubles more than ours.",
    createdAt: getDayTime(-7, "10:00"),
    deadline: getDayTime(-2, "18:00"),
    attachmentRefs: [{ kind: "record", refId: "volga-cement" }],
    results: [
      {
        performerId: "i.lebedeva",
        result: "done",
        comment: "They had missed our last payment. The balances now agree.",
        completedAt: getDayTime(-3, "11:45"),
      },
    ],
  },
];
