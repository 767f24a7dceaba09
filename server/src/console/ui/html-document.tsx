import type { ComponentChildren, VNode } from "preact";

import { GATEWAY_VERSION } from "../../version/gateway-version.js";
import { common } from "./common.messages.js";
import { usePage } from "./page-context.js";

const STYLESHEETS = ["tokens", "layout", "controls", "data"];

type Props = { title: string; children: ComponentChildren };

export function HtmlDocument({ title, children }: Props): VNode {
  const { t, buildUrl, language } = usePage();
  return (
    <html lang={language}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} · ${t(common.console)}`}</title>
        <link rel="icon" href={buildUrl("assets/logo.svg")} />
        {STYLESHEETS.map((name) => (
          <link
            key={name}
            rel="stylesheet"
            href={buildUrl(`assets/${name}.css`, { version: GATEWAY_VERSION })}
          />
        ))}
      </head>
      <body>{children}</body>
    </html>
  );
}

export function LanguageLink({ fallbackPath }: { fallbackPath: string }): VNode {
  const { buildUrl, language, path, query, request } = usePage();
  const [other, label] = language === "ru" ? ["en", "English"] : ["ru", "Русский"];
  const href = buildUrl(request.method === "GET" ? path : fallbackPath, {
    ...query,
    language: other,
  });
  return (
    <a class="button ghost small" lang={other} href={href}>
      {label}
    </a>
  );
}

/** The frame of the pages that need no session. */
export function SignedOutLayout({ title, children }: Props): VNode {
  const { buildUrl } = usePage();
  return (
    <HtmlDocument title={title}>
      <main class="signed-out">
        <div class="spread">
          <img src={buildUrl("assets/logo.svg")} alt="" width="56" height="56" />
          <LanguageLink fallbackPath="sign-in" />
        </div>
        <h1>{title}</h1>
        {children}
      </main>
    </HtmlDocument>
  );
}
