import type { Page } from "@playwright/test";

import { textVariants } from "@/theme/tokens";

/** The insets of an iPhone SE, an iPhone 14 and an iPad Air, by viewport width. */
function getSafeAreaInsets(viewportWidth: number) {
  if (viewportWidth <= 320) return { top: 20, bottom: 0 };
  return viewportWidth < 768 ? { top: 47, bottom: 34 } : { top: 24, bottom: 20 };
}

/** Sets the CSS `safe-area-inset-*` values, which react-native-safe-area-context reads. */
export async function emulateSafeArea(page: Page) {
  const session = await page.context().newCDPSession(page);
  const insets = getSafeAreaInsets(page.viewportSize()?.width ?? 0);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
}

/** These repeat the `maxFontSizeMultiplier` of headings, tab labels and avatars. */
const TEXT_SCALE_RULES = `
  :root { --text-scale: 2 }
  input, textarea { font-size: ${2 * textVariants.body.fontSize}px !important }
  [role="heading"] { --text-scale: 1.5 }
  [role="tab"] { --text-scale: 1.2 }
  div[aria-hidden="true"] > [dir] { --text-scale: 1 }`;

/**
 * A browser has no system text size, so this multiplies the font sizes and line heights in the
 * class rules of react-native-web, which adds them as the app's modules load.
 */
export async function emulateLargeText(page: Page) {
  await page.addInitScript((scaleRules) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(scaleRules);
    document.adoptedStyleSheets.push(styleSheet);
    setInterval(() => {
      const rules = document.querySelector<HTMLStyleElement>("#react-native-stylesheet")?.sheet
        ?.cssRules;
      for (const rule of Array.from(rules ?? [])) {
        if (!(rule instanceof CSSStyleRule)) continue;
        for (const property of ["font-size", "line-height"]) {
          const value = rule.style.getPropertyValue(property);
          if (value.endsWith("px"))
            rule.style.setProperty(property, `calc(${value} * var(--text-scale))`);
        }
      }
    }, 100);
  }, TEXT_SCALE_RULES);
}
