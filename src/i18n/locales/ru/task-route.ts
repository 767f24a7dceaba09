import type { Translation } from "../../translation";
import type { taskRoute as english } from "../en/task-route";

export const taskRoute: Translation<typeof english> = {
  history: "История",
  parents: "В рамках задачи",
  nextPerformers: "Далее: {{names}}",
  notReached: "Не получили задание: {{names}}",
  unsent: "{{name}}: получит задание после отправки",
  quote: "«{{text}}»",
  states: {
    queued: "В очереди",
    inProgress: "В работе",
    completed: "Завершена",
    rejected: "Отклонена",
    aborted: "Прекращена",
  },
  own: {
    done: "Вы выполнили",
    approved: "Вы согласовали",
    signed: "Вы подписали",
    rejected: "Вы отклонили",
    forwarded: "Вы переадресовали: {{recipient}}",
    withdrawn: "Ваше задание отозвано",
    waiting: "Ждёт вашего решения",
  },
  // The directory holds no gender and no inflected names, so these forms need neither.
  other: {
    done: "{{name}}: выполнено",
    approved: "{{name}}: согласовано",
    signed: "{{name}}: подписано",
    rejected: "{{name}}: отклонено",
    forwarded: "{{name}}: переадресовано, новый исполнитель — {{recipient}}",
    withdrawn: "{{name}}: задание отозвано",
    waiting: "{{name}}: ждём решения",
  },
};
