export const messages = {
  signIn: { en: "Sign in", ru: "Войти" },
  signInTitle: { en: "Sign in to the console", ru: "Вход в консоль" },
  signInHint: {
    en: "For Paraph administrators. Employees sign in in the app.",
    ru: "Для администраторов. Сотрудники входят в приложении «Параф».",
  },
  noAdministrators: {
    en: "There is no administrator yet. Create the first one on the server:",
    ru: "Администраторов пока нет. Создайте первого на сервере:",
  },
  password: { en: "Password", ru: "Пароль" },
  wrongCredentials: { en: "The login or password is wrong", ru: "Неверный логин или пароль" },
  wrongPassword: { en: "The password is wrong", ru: "Неверный пароль" },
  throttled: {
    en: "Too many attempts. Try again in 15 minutes",
    ru: "Слишком много попыток. Повторите через 15 минут",
  },
  changePassword: { en: "Change your password", ru: "Смена пароля" },
  changePasswordHint: {
    en: "Your sessions in other browsers will end.",
    ru: "Ваши сеансы в других браузерах завершатся.",
  },
  currentPassword: { en: "Current password", ru: "Текущий пароль" },
  newPassword: { en: "New password", ru: "Новый пароль" },
  confirmation: { en: "Repeat the new password", ru: "Повторите новый пароль" },
  mismatch: { en: "The passwords do not match", ru: "Пароли не совпадают" },
};
