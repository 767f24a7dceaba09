import type { VNode } from "preact";

import type { Language } from "../../localization/message.js";
import { common } from "./common.messages.js";
import { usePage } from "./page-context.js";

type Precision = "date" | "minute" | "second";

const LOCALES = { en: "en-GB", ru: "ru-RU" };
const TIME_STYLES = { date: undefined, minute: "short", second: "medium" } as const;

/** Filled on first use, because a format fixes its time zone and `.env` may set TZ after imports. */
const formats: Partial<Record<`${Language}:${Precision}`, Intl.DateTimeFormat>> = {};

function getFormat(language: Language, precision: Precision): Intl.DateTimeFormat {
  const options = { dateStyle: "medium", timeStyle: TIME_STYLES[precision] } as const;
  return (formats[`${language}:${precision}`] ??= new Intl.DateTimeFormat(
    LOCALES[language],
    options,
  ));
}

/** Shows `value` in the gateway's time zone. */
export function Time({
  value,
  precision = "minute",
}: {
  value: Date | null;
  precision?: Precision;
}): VNode {
  const { t, language } = usePage();
  if (!value) return <span class="secondary">{t(common.never)}</span>;
  return (
    <time dateTime={value.toISOString()} title={value.toISOString()}>
      {getFormat(language, precision).format(value)}
    </time>
  );
}
