import { type Href, router } from "expo-router";

/** From a stacked screen, `navigate` would put a second set of tabs on top of it. */
export function openTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
