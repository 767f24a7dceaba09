"use dom";

import DOMPurify from "dompurify";
import type { DOMProps } from "expo/dom";
import type { ReactElement } from "react";

import { IsolatedFrame, removeLinkTargets } from "./isolated-frame";
import { buildRichTextCss, type RichTextTheme } from "./rich-text-style";

type RichTextViewProps = {
  label: string;
  theme: RichTextTheme;
  /** A function, because the bridge sends every data prop again on each render. */
  readHtml: () => Promise<string>;
  onError: (message: string) => void;
  dom?: DOMProps;
};

function sanitizeHtml(html: string): DocumentFragment {
  const fragment = DOMPurify.sanitize(html, {
    RETURN_DOM_FRAGMENT: true,
    USE_PROFILES: { html: true },
    FORBID_TAGS: ["audio", "video", "style"],
  });
  if (!fragment) throw new Error("DOMPurify returned no fragment for html");
  removeLinkTargets(fragment);
  // The file's own colours assume white paper and can be unreadable in the dark theme.
  for (const element of fragment.querySelectorAll<HTMLElement>("[style], [color], [bgcolor]")) {
    element.style.removeProperty("color");
    element.style.removeProperty("background");
    element.removeAttribute("color");
    element.removeAttribute("bgcolor");
  }
  return fragment;
}

/** Shows one file for its lifetime: give it a new `key` for another file or theme. */
export default function RichTextView(props: RichTextViewProps): ReactElement {
  async function showHtml(frameDocument: Document): Promise<void> {
    const style = frameDocument.head.appendChild(frameDocument.createElement("style"));
    style.textContent = buildRichTextCss(props.theme);
    frameDocument.documentElement.style.background = props.theme.background;
    frameDocument.body.className = "rich-text";
    frameDocument.body.replaceChildren(sanitizeHtml(await props.readHtml()));
  }

  return (
    <IsolatedFrame
      label={props.label}
      onReady={(frameDocument) => {
        showHtml(frameDocument).catch((error: unknown) => props.onError(String(error)));
      }}
    />
  );
}
