import ArrowLeft01Icon from "@hugeicons/core-free-icons/ArrowLeft01Icon";
import UserCircleIcon from "@hugeicons/core-free-icons/UserCircleIcon";
import type { ComponentChildren, VNode } from "preact";

import { ActionButton } from "./buttons.js";
import { common } from "./common.messages.js";
import { Banner } from "./containers.js";
import { HtmlDocument, LanguageLink } from "./html-document.js";
import { Icon } from "./icon.js";
import { findNotice } from "./notices.js";
import { usePage } from "./page-context.js";
import { getSectionPath, SECTIONS } from "./sections.js";

function Sidebar(): VNode {
  const { t, buildUrl, path, administratorLogin } = usePage();
  const currentPath = path === "licence" ? "" : getSectionPath(path);
  return (
    <header class="sidebar">
      <a class="skip-link button" href="#content">
        {t(common.skipToContent)}
      </a>
      <a class="brand" href={buildUrl("")}>
        <img src={buildUrl("assets/logo.svg")} alt="" width="32" height="32" />
        {t(common.product)}
      </a>
      <button class="button menu-button" popovertarget="menu">
        {t(common.menu)}
      </button>
      <div id="menu" class="menu" popover="auto">
        <nav aria-label={t(common.sections)}>
          {SECTIONS.map((section) => (
            <a
              key={section.path}
              href={buildUrl(section.path)}
              aria-current={section.path === currentPath ? "page" : undefined}
            >
              <Icon shape={section.icon} />
              {t(section.label)}
            </a>
          ))}
        </nav>
        <div class="account">
          <a class="account-link" href={buildUrl("account")}>
            <Icon shape={UserCircleIcon} />
            <span>{administratorLogin}</span>
          </a>
          <LanguageLink fallbackPath={currentPath} />
          <ActionButton path="sign-out" label={common.signOut} look="ghost small" />
        </div>
      </div>
    </header>
  );
}

type Props = {
  title: string;
  subtitle?: ComponentChildren;
  backPath?: string;
  actions?: ComponentChildren;
  isNarrow?: boolean;
  children: ComponentChildren;
};

export function Layout({ title, subtitle, backPath, actions, isNarrow, children }: Props): VNode {
  const { t, buildUrl, query } = usePage();
  const notice = findNotice(query.notice);
  return (
    <HtmlDocument title={title}>
      <Sidebar />
      <main id="content" class={isNarrow ? "page narrow" : "page"}>
        <div class="page-header">
          {backPath !== undefined && (
            <a
              class="button round"
              href={buildUrl(backPath)}
              aria-label={t(common.back)}
              title={t(common.back)}
            >
              <Icon shape={ArrowLeft01Icon} />
            </a>
          )}
          <div class="page-title">
            <h1>{title}</h1>
            {subtitle && <p class="secondary">{subtitle}</p>}
          </div>
          {actions && <div class="row">{actions}</div>}
        </div>
        {notice && <Banner tone="success">{t(notice)}</Banner>}
        {children}
      </main>
    </HtmlDocument>
  );
}
