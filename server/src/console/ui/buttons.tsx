import type { VNode } from "preact";

import type { Message } from "../../localization/message.js";
import type { TextMap } from "../http/console-page.js";
import { usePage } from "./page-context.js";

export type ButtonLook = "filled" | "destructive" | "small" | "ghost small" | "danger small";

type Props = { path: string; query?: TextMap; label: Message; look?: ButtonLook };

export function CsrfInput(): VNode {
  return <input type="hidden" name="csrfToken" value={usePage().csrfToken} />;
}

export function LinkButton({ path, query, label, look }: Props): VNode {
  const { t, buildUrl } = usePage();
  return (
    <a class={`button ${look ?? ""}`} href={buildUrl(path, query)}>
      {t(label)}
    </a>
  );
}

/** Posts to `path` at once, so it is only for actions that can be undone. */
export function ActionButton({ path, query, label, look }: Props): VNode {
  const { t, buildUrl } = usePage();
  return (
    <form method="post" action={buildUrl(path, query)}>
      <CsrfInput />
      <button class={`button ${look ?? ""}`}>{t(label)}</button>
    </form>
  );
}
