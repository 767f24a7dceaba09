import type { ComponentChildren, VNode } from "preact";

import type { Message } from "../../localization/message.js";
import { Icon } from "./icon.js";
import { usePage } from "./page-context.js";
import { getSectionPath, SECTIONS } from "./sections.js";

type Tone = "success" | "danger" | "accent" | "info" | "neutral";
type Parent = { children?: ComponentChildren };

export function Card({
  title,
  actions,
  isFlush,
  children,
}: Parent & { title?: Message; actions?: ComponentChildren; isFlush?: boolean }): VNode {
  const { t } = usePage();
  return (
    <section class="card">
      {title && (
        <div class="card-header">
          <h2>{t(title)}</h2>
          {actions && <div class="row">{actions}</div>}
        </div>
      )}
      {isFlush ? children : <div class="card-body">{children}</div>}
    </section>
  );
}

export function Banner({ tone, children }: Parent & { tone: Tone }): VNode {
  return (
    <div class={`banner ${tone}`} role={tone === "danger" ? "alert" : "status"}>
      {children}
    </div>
  );
}

export function Status({ tone, label }: { tone: Tone; label: Message }): VNode {
  return <span class={`status ${tone}`}>{usePage().t(label)}</span>;
}

export function EmptyState({
  title,
  hint,
  children,
}: Parent & { title: Message; hint: Message }): VNode {
  const { t, path } = usePage();
  const { icon } = SECTIONS.find((section) => section.path === getSectionPath(path)) ?? SECTIONS[0];
  return (
    <div class="empty">
      <Icon shape={icon} />
      <h2>{t(title)}</h2>
      <p class="secondary">{t(hint)}</p>
      {children}
    </div>
  );
}

export function Figure({
  label,
  value,
  children,
}: Parent & { label: Message; value: ComponentChildren }): VNode {
  return (
    <div class="figure">
      <span class="secondary">{usePage().t(label)}</span>
      <strong>{value}</strong>
      {children}
    </div>
  );
}

/** A line in a flush card: a subject, what it means, and its value or action. */
export function SettingRow({
  label,
  hint,
  children,
}: Parent & { label: Message; hint?: Message }): VNode {
  const { t } = usePage();
  return (
    <div class="setting">
      <div>
        <p>{t(label)}</p>
        {hint && <p class="caption">{t(hint)}</p>}
      </div>
      <div class="row">{children}</div>
    </div>
  );
}
