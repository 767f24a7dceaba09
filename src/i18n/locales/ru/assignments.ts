import type { Translation } from "../../translation";
import type { assignments as english } from "../en/assignments";

export const assignments: Translation<typeof english> = {
  kinds: {
    simple: "Задание",
    approval: "Согласование",
    review: "Рассмотрение",
    sign: "Подписание",
  },
  actions: {
    complete: "Выполнить",
    approve: "Согласовать",
    sign: "Подписать",
    reject: "Отклонить",
    forward: "Переадресовать",
    createSubtask: "Создать подзадачу",
    review: "Посмотреть",
  },
  statuses: {
    done: "Выполнено",
    approved: "Согласовано",
    signed: "Подписано",
    rejected: "Отклонено",
    forwarded: "Переадресовано",
    withdrawn: "Отозвано",
    waiting: "В работе",
  },
  decidedCount: "{{status}}: {{count}}",
  withdrawnHint: "Работа по задаче закончена, от вас больше ничего не требуется.",
  comment: {
    label: "Комментарий",
    placeholder: "Необязательно",
    labels: { rejected: "Причина отклонения", forwarded: "Комментарий для исполнителя" },
    reasonPlaceholder: "Что автору нужно изменить?",
    required: "Чтобы отклонить, добавьте комментарий",
    unsent: "Ваш комментарий не отправлен:",
  },
  confirm: {
    rejected: "Отклонить с этим комментарием",
    forwarded: "Переадресовать с этим комментарием",
  },
  rejectTitle: "Отклонить задание",
  rejectSeveralTitle: "Отклонить задания",
  sharedComment: "Выбрано: {{total}}. Комментарий будет общим.",
  forwardPickerTitle: "Кому переадресовать",
  forwardTitle: "Переадресовать: {{name}}",
  documentChanged: "Документ «{{name}}» изменился. Посмотрите его ещё раз перед решением.",
  waitingForDocuments: "Принять решение можно, когда вложенные документы появятся на устройстве.",
  missing: {
    notFound: "Задание не найдено",
    notFoundHint: "Возможно, его удалили или оно адресовано другому сотруднику.",
    notSynced: "Задания ещё нет на устройстве",
    notSyncedHint: "Оно откроется здесь сразу после синхронизации.",
    openInbox: "Открыть «Входящие»",
  },
};
