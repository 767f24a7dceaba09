import type { CookieOptions, Request, Response } from "express";
import type { VNode } from "preact";
import { renderToString } from "preact-render-to-string";
import { z } from "zod";

import type { Actor } from "../../audit/actor.js";
import { hashToken } from "../../auth/tokens.js";
import {
  formatMessage,
  type Language,
  LANGUAGES,
  type Message,
  type MessageValues,
} from "../../localization/message.js";
import type { Notice } from "../ui/notices.js";
import { PageContext } from "../ui/page-context.js";

const SESSION_COOKIE = "paraph_console";
const LANGUAGE_COOKIE = "paraph_language";
const YEAR_MS = 365 * 24 * 60 * 60_000;
const textMapSchema = z.record(z.string(), z.string().catch("")).catch({});

export type TextMap = Partial<Record<string, string>>;

export function formatQuery(query: TextMap): string {
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([name, value]) => (value ? [[name, value]] : [])),
  );
  return search.size > 0 ? `?${search.toString()}` : "";
}

/** One console request: who asks, in which language, and how to answer. */
export class ConsolePage {
  readonly query: TextMap;
  readonly language: Language;
  readonly now = new Date();
  /** The path below /console, without a leading slash. */
  readonly path: string;
  /** Before sign-in it is a random value that only anchors the CSRF token. */
  token: string;
  administratorLogin: string | null = null;

  constructor(
    readonly request: Request,
    readonly response: Response,
    readonly publicUrl: string | undefined,
  ) {
    const cookies: TextMap = textMapSchema.parse(request.cookies);
    this.query = textMapSchema.parse({ ...request.query });
    this.path = request.path.replace(/^\/console\/?/i, "");
    this.token = cookies[SESSION_COOKIE] ?? "";
    const choice =
      this.query.language ?? cookies[LANGUAGE_COOKIE] ?? request.acceptsLanguages(...LANGUAGES);
    this.language = choice === "ru" ? "ru" : "en";
    if (this.query.language) this.setCookie(LANGUAGE_COOKIE, this.language, { maxAge: YEAR_MS });
  }

  get actor(): Actor {
    return { actorType: "administrator", actorId: this.administratorLogin };
  }

  get csrfToken(): string {
    return hashToken(`csrf:${this.token}`);
  }

  get formValues(): TextMap {
    return textMapSchema.parse({ ...this.request.body });
  }

  readonly t = (message: Message, values?: MessageValues): string =>
    formatMessage(this.language, message, values);

  /** A reverse proxy removes the subpath of PUBLIC_URL, so links add it again. */
  readonly buildUrl = (path: string, query: TextMap = {}): string => {
    const subpath = this.publicUrl ? new URL(this.publicUrl).pathname.replace(/\/+$/, "") : "";
    return `${subpath}/console${path && `/${path}`}${formatQuery(query)}`;
  };

  setToken(token: string): void {
    this.token = token;
    this.setCookie(SESSION_COOKIE, token, {});
  }

  render(content: VNode, status = 200): string {
    this.response.status(status).type("html");
    return `<!doctype html>${renderToString(<PageContext.Provider value={this}>{content}</PageContext.Provider>)}`;
  }

  redirect(path: string, query: TextMap & { notice?: Notice } = {}): string {
    this.response.status(303).location(this.buildUrl(path, query));
    return "";
  }

  private setCookie(name: string, value: string, options: CookieOptions): void {
    const secure = this.request.secure || /^https:/i.test(this.publicUrl ?? "");
    this.response.cookie(name, value, {
      ...options,
      path: this.buildUrl(""),
      httpOnly: true,
      sameSite: "lax",
      secure,
    });
  }
}
