export const messages = {
  subtitle: {
    en: "Access for the corporate back end and for monitoring",
    ru: "Доступ для корпоративной системы и мониторинга",
  },
  create: { en: "Create a key", ru: "Создать ключ" },
  newKey: { en: "New API key", ru: "Новый ключ API" },
  nameHint: {
    en: "The system that will use the key",
    ru: "Система, которая будет использовать ключ",
  },
  scope: { en: "Access", ru: "Доступ" },
  integration: { en: "Integration and metrics", ru: "Интеграция и метрики" },
  metrics: { en: "Metrics only", ru: "Только метрики" },
  created: { en: "Created", ru: "Создан" },
  lastUsed: { en: "Last used", ru: "Последний запрос" },
  active: { en: "Active", ru: "Действует" },
  usage: {
    en: "Send this key as a Bearer token in the Authorization header.",
    ru: "Передавайте ключ как Bearer-токен в заголовке Authorization.",
  },
  revokeTitle: { en: "Revoke the key?", ru: "Отозвать ключ?" },
  revokeText: {
    en: "The system that uses this key loses access at once. This cannot be undone.",
    ru: "Система, которая использует ключ, сразу потеряет доступ. Отменить это нельзя.",
  },
  emptyTitle: { en: "No API keys yet", ru: "Ключей API пока нет" },
  emptyHint: {
    en: "Create a key to let your back end send employees, documents and tasks.",
    ru: "Создайте ключ, чтобы корпоративная система могла передавать сотрудников, документы и задачи.",
  },
};
