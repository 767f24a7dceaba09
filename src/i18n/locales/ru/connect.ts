import type { Translation } from "../../translation";
import type { connect as english } from "../en/connect";

export const connect: Translation<typeof english> = {
  title: "Вход в Параф",
  subtitle: "Адрес шлюза можно узнать у администратора.",
  language: "Язык",
  address: "Адрес шлюза",
  login: "Логин",
  password: "Пароль",
  signIn: "Войти",
  addressRequired: "Введите адрес шлюза",
  addressInvalid: "Введите адрес вида docs.example.com",
  addressInsecure: "Подходит только защищённый адрес (https)",
  loginRequired: "Введите логин",
  passwordRequired: "Введите пароль",
  checking: "Проверяем адрес…",
  noGateway: "По этому адресу шлюз не отвечает",
  gateway: "Шлюз Параф",
  secure: "{{name}} · защищённое соединение",
  unencrypted: "{{name}} · без шифрования",
  wiped:
    "Администратор удалил данные приложения с этого устройства. Войдите, чтобы загрузить их снова.",
  advice: {
    gateway_unreachable: "Проверьте адрес, подключение к сети и VPN.",
    unsupported_version:
      "Приложение не работает с этой версией системы. Обновите его или обратитесь к администратору.",
    licence_exhausted: "Попросите администратора выделить вам лицензию.",
  },
  newPassword: {
    title: "Задайте свой пароль",
    message: "Выданный вам пароль одноразовый. Замените его своим.",
    label: "Новый пароль",
    confirmation: "Повторите новый пароль",
    submit: "Сохранить и войти",
    tooShort: "Нужно не меньше {{limit}} символов",
    tooLong: "Нужно не больше {{limit}} символов",
    mismatch: "Пароли не совпадают",
  },
  initialSync: {
    title: "Загружаем ваши данные",
    message: "После этого Параф сможет работать без сети.",
    interrupted: "Загрузка прервалась",
  },
  expired: {
    title: "Войдите снова",
    message: "Сеанс истёк. Всё, что вы сделали, сохранено и отправится после входа.",
  },
};
