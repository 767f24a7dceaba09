import { getDayTime } from "../demo-dates";
import type { DemoTask } from "../demo-task";

export const finishedTasks: DemoTask[] = [
  {
    id: "review-vacation-order",
    kind: "review",
    authorId: "n.kovaleva",
    performerIds: ["i.semenov", "a.tikhonov"],
    subject: "Приказ о графике отпусков",
    body: "Обратите внимание на ограничение с мая по сентябрь.",
    createdAt: getDayTime(-7, "10:00"),
    deadline: getDayTime(-4, "18:00"),
    attachmentRefs: [{ kind: "document", refId: "vacation-order" }],
    results: [
      { performerId: "a.tikhonov", result: "done", completedAt: getDayTime(-7, "12:30") },
      {
        performerId: "i.semenov",
        result: "done",
        comment: "Ознакомлен.",
        completedAt: getDayTime(-6, "09:05"),
      },
    ],
  },
  {
    id: "reject-deferral",
    kind: "approval",
    routing: "sequential",
    authorId: "y.markov",
    performerIds: ["e.mironova", "i.semenov"],
    subject: "Отсрочка 60 дней для «СтройДвора»",
    body: "Клиент обещает удвоить закупки во втором квартале.",
    createdAt: getDayTime(-5, "15:30"),
    deadline: getDayTime(-2, "18:00"),
    attachmentRefs: [{ kind: "record", refId: "stroydvor" }],
    results: [
      { performerId: "e.mironova", result: "approved", completedAt: getDayTime(-4, "10:10") },
      {
        performerId: "i.semenov",
        result: "rejected",
        comment: "Сначала закроем претензию и текущий долг. Вернёмся к вопросу через месяц.",
        completedAt: getDayTime(-3, "17:45"),
      },
    ],
  },
  {
    id: "safety-briefing",
    authorId: "i.semenov",
    performerIds: ["b.lapin"],
    subject: "Провести инструктаж для новых кладовщиков",
    body: "Трое выходят на этой неделе.",
    createdAt: getDayTime(-4, "09:30"),
    deadline: getDayTime(-1, "18:00"),
    results: [
      {
        performerId: "b.lapin",
        result: "done",
        comment: "Провёл, все расписались в журнале.",
        completedAt: getDayTime(-2, "13:00"),
      },
    ],
  },
];
