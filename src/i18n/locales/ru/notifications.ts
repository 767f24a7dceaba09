import type { Translation } from "../../translation";
import type { notifications as english } from "../en/notifications";

export const notifications: Translation<typeof english> = {
  channelName: "Задания и уведомления",
  events: {
    assigned: "Новое задание",
    taskCompleted: "Задача завершена",
    taskRejected: "Задача отклонена",
    taskAborted: "Задача прекращена: исполнитель недоступен",
    assignmentForwarded: "Задание переадресовано",
    assignmentWithdrawn: "Задание отозвано",
    versionConflict: "Ваша правка сохранена отдельной версией",
    announcement: "Уведомление",
  },
  versionConflictHint: "Тем временем документ изменил кто-то ещё. Сохранены обе версии.",
  summary: {
    assignment_one: "{{count}} новое задание",
    assignment_few: "{{count}} новых задания",
    assignment_many: "{{count}} новых заданий",
    assignment_other: "{{count}} нового задания",
    notice_one: "{{count}} новое уведомление",
    notice_few: "{{count}} новых уведомления",
    notice_many: "{{count}} новых уведомлений",
    notice_other: "{{count}} нового уведомления",
  },
  reminderTitle: { hour: "Срок через час", day: "Срок через сутки" },
  notices: {
    title: "Уведомления",
    unreadTitle_one: "Уведомления, {{count}} непрочитанное",
    unreadTitle_few: "Уведомления, {{count}} непрочитанных",
    unreadTitle_many: "Уведомления, {{count}} непрочитанных",
    unreadTitle_other: "Уведомления, {{count}} непрочитанного",
    unread: "Не прочитано",
    markAllRead: "Отметить все как прочитанные",
    emptyTitle: "Уведомлений нет",
    emptyMessage: "Здесь появятся результаты ваших задач и объявления компании.",
  },
  permission: {
    title: "Оповещения выключены.",
    message: "Новые задания вы увидите, только открыв Параф.",
    turnOn: "Включить",
  },
  settings: {
    title: "Оповещения",
    assignments: "Новые задания",
    notices: "Уведомления",
    noticesHint: "Результаты ваших задач и объявления",
    reminder: "Напоминание о сроке",
    reminderOptions: { off: "Не напоминать", hour: "За час", day: "За сутки" },
    deliveryHint:
      "Пока Параф открыт, оповещения приходят сразу. Когда он закрыт, телефон проверяет их время от времени, не чаще раза в 15 минут.",
  },
};
