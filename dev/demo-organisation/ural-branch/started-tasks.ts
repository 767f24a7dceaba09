import { getDayTime } from "../demo-dates";
import type { DemoTask } from "../demo-task";

export const startedTasks: DemoTask[] = [
  {
    id: "answer-claim",
    authorId: "i.semenov",
    performerIds: ["t.orekhova"],
    subject: "Подготовить ответ на претензию из Тюмени",
    body: "Панели меняем за свой счёт, затем взыскиваем стоимость с перевозчика.",
    createdAt: getDayTime(-1, "09:10"),
    deadline: getDayTime(2, "17:00"),
    attachmentRefs: [
      { kind: "document", refId: "claim-letter" },
      { kind: "record", refId: "stroydvor" },
    ],
  },
  {
    id: "approve-saturday-shift",
    kind: "approval",
    routing: "sequential",
    authorId: "i.semenov",
    performerIds: ["n.kovaleva", "t.orekhova", "v.gromov"],
    subject: "Субботние смены на складе с апреля",
    body: "Две бригады по очереди, с 9:00 до 15:00, оплата в двойном размере.",
    createdAt: getDayTime(-2, "16:15"),
    deadline: getDayTime(4, "18:00"),
    results: [
      {
        performerId: "n.kovaleva",
        result: "approved",
        comment: "Согласия сотрудников соберём.",
        completedAt: getDayTime(-1, "11:40"),
      },
    ],
  },
];
