import { getDayTime, getMinutesAgo, getTodayDeadline } from "../demo-dates";
import type { DemoTask } from "../demo-task";

export const urgentTasks: DemoTask[] = [
  {
    id: "sign-transfer-902",
    kind: "sign",
    authorId: "l.vlasova",
    performerIds: ["i.semenov"],
    subject: "Подписать УПД № 902 от «Уралкровли»",
    body: "Товар принят без расхождений. Подпись нужна сегодня, чтобы закрыть декабрь.",
    createdAt: getMinutesAgo(25),
    deadline: getTodayDeadline("15:00"),
    attachmentRefs: [{ kind: "document", refId: "transfer-902" }],
  },
  {
    id: "review-remote-work",
    kind: "review",
    authorId: "n.kovaleva",
    performerIds: ["i.semenov", "t.orekhova", "e.mironova"],
    subject: "Положение об удалённой работе",
    body: "Добавили общий день в офисе и возмещение расходов на связь. Прошу ознакомиться до рассылки сотрудникам.",
    createdAt: getDayTime(-1, "10:30"),
    deadline: getTodayDeadline("18:00"),
    attachmentRefs: [{ kind: "document", refId: "remote-work-policy" }],
    results: [
      {
        performerId: "e.mironova",
        result: "done",
        comment: "Понедельник нам подходит.",
        completedAt: getDayTime(-1, "14:10"),
      },
    ],
    readByIds: ["i.semenov"],
  },
  {
    id: "approve-freight-contract",
    kind: "approval",
    routing: "sequential",
    authorId: "r.galiev",
    performerIds: ["t.orekhova", "i.semenov", "v.gromov"],
    subject: "Договор перевозки с «УралТрансЛогистик»",
    body: "Проверьте разделы 3 и 4. Перевозчик согласился на отсрочку 30 дней и штраф 20% за срыв подачи.",
    createdAt: getDayTime(-5, "09:45"),
    deadline: getDayTime(-1, "18:00"),
    attachmentRefs: [
      { kind: "document", refId: "freight-contract" },
      { kind: "record", refId: "uraltrans" },
    ],
    results: [
      {
        performerId: "t.orekhova",
        result: "approved",
        comment: "Замечания учтены, возражений нет.",
        completedAt: getDayTime(-3, "15:20"),
      },
    ],
  },
];
