import { getDayTime, getMinutesAgo, getTodayDeadline } from "../demo-dates";
import type { DemoTask } from "../demo-task";

export const urgentTasks: DemoTask[] = [
  {
    id: "sign-transfer-418",
    kind: "sign",
    authorId: "d.sokolov",
    performerIds: ["a.belova"],
    subject: "Sign transfer document No. 418 for December deliveries",
    body: "The warehouse has accepted everything and the amounts match the delivery note. We need it today to close December.",
    createdAt: getMinutesAgo(35),
    deadline: getTodayDeadline("14:00"),
    attachmentRefs: [{ kind: "document", refId: "transfer-418" }],
  },
  {
    id: "review-travel-policy",
    kind: "review",
    authorId: "e.petrova",
    performerIds: ["a.belova", "m.kuznetsova", "t.karimov", "k.egorov"],
    subject: "Travel policy for 2027",
    body: "Hotel limits go up by about 20% and expense reports become paperless. Please read it before it goes to all staff.",
    createdAt: getDayTime(-1, "11:05"),
    deadline: getTodayDeadline("18:00"),
    attachmentRefs: [{ kind: "document", refId: "travel-policy" }],
    results: [
      {
        performerId: "k.egorov",
        result: "done",
        comment: "Read. IT will update the expense form.",
        completedAt: getDayTime(-1, "15:40"),
      },
    ],
    readByIds: ["a.belova"],
  },
  {
    id: "approve-supply-contract",
    kind: "approval",
    routing: "sequential",
    authorId: "m.kuznetsova",
    performerIds: ["o.novikova", "a.belova", "s.orlov"],
    subject: "Supply contract with Severstroy",
    body: "Please check the payment terms in section 4. The supplier agreed to 45 days instead of 30.",
    createdAt: getDayTime(-6, "10:24"),
    deadline: getDayTime(-2, "18:00"),
    attachmentRefs: [
      { kind: "document", refId: "supply-contract" },
      { kind: "record", refId: "severstroy" },
    ],
    results: [
      {
        performerId: "o.novikova",
        result: "approved",
        comment: "No legal objections.",
        completedAt: getDayTime(-4, "16:02"),
      },
    ],
  },
  {
    id: "approve-racking-invoice",
    kind: "approval",
    routing: "sequential",
    authorId: "m.antonov",
    performerIds: ["m.kuznetsova", "y.zaitseva"],
    subject: "Pay invoice AR-2041 for the pallet racking",
    body: "The racking has cleared customs. Payment within ten days keeps our 2% discount on the next order.",
    createdAt: getDayTime(-3, "09:40"),
    deadline: getDayTime(-1, "17:00"),
    attachmentRefs: [
      { kind: "document", refId: "racking-invoice" },
      { kind: "record", refId: "anatolia" },
    ],
    results: [
      {
        performerId: "m.kuznetsova",
        result: "approved",
        comment: "Matches the order.",
        completedAt: getDayTime(-3, "12:15"),
      },
      {
        performerId: "y.zaitseva",
        result: "forwarded",
        forwardedToId: "a.belova",
        comment: "A payment in euros needs your approval.",
        completedAt: getDayTime(-2, "10:30"),
      },
    ],
    readByIds: ["a.belova"],
  },
];
