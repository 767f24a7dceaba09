export type XmlElement = {
  /** The local name, without a namespace prefix. */
  name: string;
  namespace: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  text: string;
};

/** Returns every element at `path`, a slash-separated list of child names. */
export function findElements(parent: XmlElement | undefined, path: string): XmlElement[] {
  let elements = parent ? [parent] : [];
  for (const name of path.split("/")) {
    elements = elements.flatMap(({ children }) => children.filter((child) => child.name === name));
  }
  return elements;
}

export function findElement(parent: XmlElement | undefined, path: string): XmlElement | undefined {
  return findElements(parent, path)[0];
}

/** Returns the first non-empty value among `paths`: "A/B" is element text, "A/@b" an attribute. */
export function readText(parent: XmlElement | undefined, ...paths: string[]): string | null {
  for (const path of paths) {
    const [elementPath, attributeName] = path.split(/\/?@/);
    const element = elementPath ? findElement(parent, elementPath) : parent;
    const value = attributeName ? element?.attributes[attributeName] : element?.text;
    if (value) return value;
  }
  return null;
}

export function readTexts(parent: XmlElement | undefined, path: string): string[] {
  return findElements(parent, path).flatMap(({ text }) => text || []);
}

export function joinTexts(texts: (string | null)[], separator: string): string | null {
  return texts.filter(Boolean).join(separator) || null;
}
