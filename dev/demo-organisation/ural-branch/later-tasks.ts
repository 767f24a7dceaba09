import { getDayTime, getMinutesAgo } from "../demo-dates";
import type { DemoTask } from "../demo-task";

export const laterTasks: DemoTask[] = [
  {
    id: "season-preparation",
    authorId: "v.gromov",
    performerIds: ["a.tikhonov"],
    subject: "Подготовить склад к строительному сезону",
    body: "К апрелю склад должен отгружать 40 машин в день.",
    createdAt: getDayTime(-10, "09:15"),
    deadline: getDayTime(75, "18:00"),
    readByIds: ["a.tikhonov"],
  },
  {
    id: "slow-stock",
    parentTaskId: "season-preparation",
    authorId: "a.tikhonov",
    performerIds: ["i.semenov"],
    subject: "Утвердить скидки на неликвиды",
    body: "Склад заполнен на 87%. Нужно решить, что распродаём до весны и с какой скидкой.",
    createdAt: getDayTime(-3, "11:20"),
    deadline: getDayTime(3, "18:00"),
    attachmentRefs: [{ kind: "document", refId: "meeting-notes" }],
    readByIds: ["i.semenov"],
  },
  {
    id: "slow-stock-list",
    parentTaskId: "slow-stock",
    authorId: "i.semenov",
    performerIds: ["f.ershov", "k.zhukova"],
    subject: "Составить список товаров без движения",
    body: "Всё, что лежит дольше полугода, с остатками и себестоимостью.",
    createdAt: getDayTime(-2, "10:05"),
    deadline: getDayTime(1, "12:00"),
    results: [
      {
        performerId: "f.ershov",
        result: "done",
        comment: "Пересчитал: 34 позиции, 62 паллетоместа.",
        completedAt: getDayTime(-1, "16:30"),
      },
    ],
  },
  {
    id: "approve-forklift",
    kind: "approval",
    authorId: "a.tikhonov",
    performerIds: ["z.ilyina", "l.vlasova"],
    subject: "Покупка электропогрузчика",
    body: "Собрали предложения, самое выгодное у «Подъём-Сервиса». Расчёт в записке.",
    createdAt: getDayTime(-2, "14:40"),
    deadline: getDayTime(6, "18:00"),
    attachmentRefs: [
      { kind: "document", refId: "forklift-memo" },
      { kind: "record", refId: "podyom" },
    ],
    results: [
      {
        performerId: "z.ilyina",
        result: "approved",
        comment: "Цена ниже рынка.",
        completedAt: getDayTime(-1, "09:55"),
      },
      {
        performerId: "l.vlasova",
        result: "forwarded",
        forwardedToId: "i.semenov",
        comment: "Сумма выше моего лимита.",
        completedAt: getMinutesAgo(140),
      },
    ],
  },
  {
    id: "carrier-contact",
    authorId: "r.galiev",
    performerIds: ["i.semenov"],
    subject: "Контакты перевозчика",
    body: "По срочным рейсам звоните напрямую Глебу Шестакову.",
    createdAt: getDayTime(-1, "12:25"),
    attachmentRefs: [{ kind: "record", refId: "uraltrans" }],
    readByIds: ["i.semenov"],
  },
];
