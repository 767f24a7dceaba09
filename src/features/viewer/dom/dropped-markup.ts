/** Tags that the editor rewrites to an equivalent. */
const CANONICAL_TAGS: Record<string, string> = { b: "strong", i: "em", del: "s", strike: "s" };

/** Tags whose removal changes nothing unless they carry attributes. */
const NEUTRAL_TAGS = new Set(["body", "div", "span"]);

function collectMarkup(html: string): Set<string> {
  // A DOMParser document is inert: it runs no script and loads no resource.
  const parsedDocument = new DOMParser().parseFromString(html, "text/html");
  const markup = new Set<string>();
  for (const element of parsedDocument.querySelectorAll("body, body *, style, link, script")) {
    const tag = CANONICAL_TAGS[element.localName] ?? element.localName;
    if (!NEUTRAL_TAGS.has(tag)) markup.add(tag);
    for (const name of element.getAttributeNames()) markup.add(`${tag}[${name}]`);
  }
  return markup;
}

/** True when `sourceHtml` has a tag or attribute that the editor's `outputHtml` lacks. */
export function hasDroppedMarkup(sourceHtml: string, outputHtml: string): boolean {
  const outputMarkup = collectMarkup(outputHtml);
  return [...collectMarkup(sourceHtml)].some((entry) => !outputMarkup.has(entry));
}
