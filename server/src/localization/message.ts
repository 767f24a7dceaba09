export const LANGUAGES = ["en", "ru"] as const;
export type Language = (typeof LANGUAGES)[number];

export type MessageValues = Record<string, string | number>;

/** Text for administrators. `{name}` stands for an entry of `values`. */
export type Message = { en: string; ru: string; values?: MessageValues };

export function bindValues(message: Message, values: MessageValues): Message {
  return { ...message, values };
}

export function formatMessage(
  language: Language,
  message: Message,
  values = message.values,
): string {
  return message[language].replaceAll(
    /\{(\w+)\}/g,
    (placeholder, name: string) => values?.[name]?.toLocaleString(language) ?? placeholder,
  );
}
