import { createContext } from "preact";
import { useContext } from "preact/hooks";

import type { ConsolePage } from "../http/console-page.js";

export const PageContext = createContext<ConsolePage | null>(null);

export function usePage(): ConsolePage {
  const page = useContext(PageContext);
  if (!page) throw new Error("usePage must be called inside ConsolePage.render");
  return page;
}
