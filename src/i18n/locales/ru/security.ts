import type { Translation } from "../../translation";
import type { security as english } from "../en/security";

export const security: Translation<typeof english> = {
  title: "Блокировка",
  switchLabel: "Блокировать Параф",
  switchHint: "Вход по лицу, отпечатку или коду устройства",
  required: "Этого требует администратор",
  noPasscode: "Для блокировки нужен код устройства.",
  setPasscode: "Задать",
  openSettings: "Открыть настройки",
  effectsTitle: "Когда блокировка включена",
  effects: {
    timeout: { title: "Срабатывает сама", message: "При запуске и через минуту в фоне" },
    appSwitcher: { title: "Скрывает документы", message: "Их не видно в списке приложений" },
    sync: { title: "Не мешает работе", message: "Синхронизация идёт, черновики целы" },
  },
  unlock: "Разблокировать",
  unlockPrompt: "Разблокируйте Параф",
  changePrompt: "Подтвердите, что это вы",
  promptFailed: "Устройству не удалось выполнить проверку. Попробуйте ещё раз.",
  locked: {
    title: "Параф заблокирован",
    message: "Войдите по лицу, отпечатку или коду устройства.",
  },
  passcodeRequired: {
    title: "Задайте код блокировки",
    message:
      "Администратор требует защищать вход в Параф. Включите код или блокировку экрана в настройках устройства и вернитесь. Ваши данные сохранены.",
  },
};
