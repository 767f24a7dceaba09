import type { GatewayAdmin } from "../gateway/gateway-admin";
import { DEMO_ACCOUNTS } from "./accounts";

const HOUR_MS = 60 * 60 * 1000;

function getDateTime(hoursFromNow: number): string {
  return new Date(Date.now() + hoursFromNow * HOUR_MS).toISOString();
}

/** Uses only `/integration` and the command line, and may run twice on one database. */
export async function loadDemoOrganisation({ integration }: GatewayAdmin): Promise<void> {
  const { en: anna, ru: irina } = DEMO_ACCOUNTS;
  await integration.putEmployees([
    {
      id: anna.id,
      login: anna.login,
      initialPassword: anna.password,
      name: "Anna Reed",
      department: "Finance",
    },
    {
      id: irina.id,
      login: irina.login,
      initialPassword: irina.password,
      name: "Ирина Волкова",
      department: "Финансовый отдел",
    },
    { id: "mark-ellis", login: "mark", name: "Mark Ellis", department: "Procurement" },
    { id: "pavel-orlov", login: "pavel", name: "Павел Орлов", department: "Отдел закупок" },
  ]);
  const english = { authorId: "mark-ellis", performerIds: [anna.id] };
  const russian = { authorId: "pavel-orlov", performerIds: [irina.id] };
  await integration.putTasks([
    {
      ...english,
      id: "en-contract",
      kind: "approval",
      subject: "Approve the steel supply contract",
      deadline: getDateTime(3),
    },
    {
      ...english,
      id: "en-report",
      subject: "Send the quarterly cash report",
      deadline: getDateTime(-30),
      createdAt: getDateTime(-96),
    },
    { ...english, id: "en-policy", kind: "review", subject: "Read the new travel policy" },
    {
      ...russian,
      id: "ru-contract",
      kind: "approval",
      subject: "Согласовать договор поставки металлопроката",
      deadline: getDateTime(3),
    },
    {
      ...russian,
      id: "ru-report",
      subject: "Отправить квартальный отчёт о движении средств",
      deadline: getDateTime(-30),
      createdAt: getDateTime(-96),
    },
    {
      ...russian,
      id: "ru-policy",
      kind: "review",
      subject: "Ознакомиться с положением о командировках",
    },
  ]);
}
