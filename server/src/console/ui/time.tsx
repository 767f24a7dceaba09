import type { VNode } from "preact";

import { common } from "./common.messages.js";
import { usePage } from "./page-context.js";

function createFormats(locale: string): Record<"date" | "minute" | "second", Intl.DateTimeFormat> {
  return {
    date: new Intl.DateTimeFormat(locale, { dateStyle: "medium" }),
    minute: new Intl.DateTimeFormat(locale, { dateStyle: "medium", timeStyle: "short" }),
    second: new Intl.DateTimeFormat(locale, { dateStyle: "medium", timeStyle: "medium" }),
  };
}

const FORMATS = { en: createFormats("en-GB"), ru: createFormats("ru-RU") };

/** Shows `value` in the gateway's time zone. */
export function Time({
  value,
  precision = "minute",
}: {
  value: Date | null;
  precision?: "date" | "minute" | "second";
}): VNode {
  const { t, language } = usePage();
  if (!value) return <span class="secondary">{t(common.never)}</span>;
  return (
    <time dateTime={value.toISOString()} title={value.toISOString()}>
      {FORMATS[language][precision].format(value)}
    </time>
  );
}
