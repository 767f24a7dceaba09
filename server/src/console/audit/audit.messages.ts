import type { Message } from "../../localization/message.js";

export const messages = {
  timeZone: { en: "Times are in {zone}", ru: "Часовой пояс: {zone}" },
  export: { en: "Export to CSV", ru: "Выгрузить в CSV" },
  filters: { en: "Filters", ru: "Условия" },
  apply: { en: "Show", ru: "Показать" },
  from: { en: "From", ru: "С" },
  to: { en: "To", ru: "По" },
  any: { en: "Any", ru: "Все" },
  time: { en: "Time", ru: "Время" },
  actor: { en: "Who", ru: "Кто" },
  actorType: { en: "Role", ru: "Роль" },
  action: { en: "Event", ru: "Событие" },
  actionCode: { en: "Event code", ru: "Код события" },
  target: { en: "Subject", ru: "Объект" },
  targetId: { en: "Subject id", ru: "Id объекта" },
  details: { en: "Details", ru: "Подробности" },
  newest: { en: "Newest", ru: "К началу" },
  older: { en: "Older", ru: "Раньше" },
};

export const actorLabels = {
  employee: { en: "Employee", ru: "Сотрудник" },
  administrator: { en: "Administrator", ru: "Администратор" },
  integration: { en: "Back end", ru: "Корпоративная система" },
  cli: { en: "Command line", ru: "Командная строка" },
  system: { en: "Gateway", ru: "Шлюз" },
};

export const actionLabels: Record<string, Message> = {
  "session.signIn": { en: "Sign-in", ru: "Вход" },
  "session.signInFailed": { en: "Failed sign-in", ru: "Неудачный вход" },
  "session.signOut": { en: "Sign-out", ru: "Выход" },
  "assignment.complete": { en: "Decision", ru: "Решение по заданию" },
  "document.sign": { en: "Signature", ru: "Подписание" },
  "file.download": { en: "Download", ru: "Скачивание" },
  "document.delete": { en: "Document deleted", ru: "Документ удалён" },
  "task.start": { en: "Task started", ru: "Задача запущена" },
  "task.abort": { en: "Task aborted", ru: "Задача прекращена" },
  "task.reassign": { en: "Task reassigned", ru: "Задача передана" },
  "task.import": { en: "Tasks imported", ru: "Задачи загружены" },
  "employee.create": { en: "Employee added", ru: "Сотрудник добавлен" },
  "employee.update": { en: "Employee changed", ru: "Сотрудник изменён" },
  "employee.deactivate": { en: "Employee deactivated", ru: "Сотрудник отключён" },
  "employee.import": { en: "Employees imported", ru: "Импорт сотрудников" },
  "employee.downloadPasswords": { en: "Passwords downloaded", ru: "Пароли скачаны" },
  "employee.changePassword": { en: "Password changed", ru: "Пароль изменён" },
  "employee.resetPassword": { en: "Password reset", ru: "Пароль сброшен" },
  "employee.releaseSeat": { en: "Seat released", ru: "Место освобождено" },
  "device.revoke": { en: "Session revoked", ru: "Сеанс отозван" },
  "device.wipe": { en: "Wipe ordered", ru: "Назначено стирание" },
  "providerLicence.assign": {
    en: "Provider licence assigned",
    ru: "Лицензия провайдера назначена",
  },
  "providerLicence.release": {
    en: "Provider licence released",
    ru: "Лицензия провайдера освобождена",
  },
  "authority.remove": { en: "Authority removed", ru: "Удостоверяющий центр удалён" },
  "authority.add": { en: "Authority added", ru: "Удостоверяющий центр добавлен" },
  "certificate.add": { en: "Certificate added", ru: "Сертификат добавлен" },
  "certificate.revoke": { en: "Certificate revoked", ru: "Сертификат отозван" },
  "record.save": { en: "Directory changed", ru: "Справочник изменён" },
  "documentType.save": { en: "Document type saved", ru: "Вид документа сохранён" },
  "apiKey.create": { en: "API key created", ru: "Ключ API создан" },
  "apiKey.revoke": { en: "API key revoked", ru: "Ключ API отозван" },
  "licence.install": { en: "Licence installed", ru: "Лицензия установлена" },
  "organisation.update": { en: "Settings changed", ru: "Настройки изменены" },
  "epoch.rotate": { en: "Full sync ordered", ru: "Назначена полная синхронизация" },
  "administrator.create": { en: "Administrator added", ru: "Администратор добавлен" },
  "administrator.delete": { en: "Administrator deleted", ru: "Администратор удалён" },
  "administrator.changePassword": {
    en: "Administrator’s password changed",
    ru: "Пароль администратора изменён",
  },
  "audit.export": { en: "Audit log exported", ru: "Журнал выгружен" },
};

const resultLabels: Record<string, Message> = {
  approved: { en: "Decision: approved", ru: "Решение: согласовано" },
  rejected: { en: "Decision: rejected", ru: "Решение: отклонено" },
  done: { en: "Decision: completed", ru: "Решение: выполнено" },
  forwarded: { en: "Decision: forwarded", ru: "Решение: переадресовано" },
};

export function getEventLabel({
  action,
  details,
}: {
  action: string;
  details: Record<string, unknown>;
}): Message {
  const resultLabel =
    action === "assignment.complete" ? resultLabels[String(details.result)] : undefined;
  return resultLabel ?? actionLabels[action] ?? { en: action, ru: action };
}
