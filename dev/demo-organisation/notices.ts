import { COLLEAGUE_ACCOUNTS, DEMO_ACCOUNTS } from "./accounts";

const headOfficeIds = [DEMO_ACCOUNTS.en.id, COLLEAGUE_ACCOUNTS.en.id];
const branchIds = [DEMO_ACCOUNTS.ru.id, COLLEAGUE_ACCOUNTS.ru.id];

export const notices = [
  {
    id: "accounting-upgrade",
    employeeIds: headOfficeIds,
    title: "Accounting system upgrade on Saturday",
    body: "It will be unavailable from 09:00 to 13:00. Decisions made in the meantime will reach it afterwards.",
  },
  {
    id: "pass-replacement",
    employeeIds: branchIds,
    title: "Замена пропусков",
    body: "Новые пропуска выдают в отделе кадров с 10:00 до 16:00. Старые действуют до конца месяца.",
  },
];
