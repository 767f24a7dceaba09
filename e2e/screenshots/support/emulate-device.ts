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

/**
 * A browser has no system text size, so this multiplies each text variant's inline size. The
 * lower multipliers repeat the `maxFontSizeMultiplier` of tab labels, headings and avatars.
 */
export async function emulateLargeText(page: Page) {
  const variantRules = Object.values(textVariants).map(
    ({ fontSize, lineHeight }) => `[style*="font-size: ${fontSize}px"] {
      font-size: calc(${fontSize}px * var(--text-scale)) !important;
      line-height: calc(${lineHeight}px * var(--text-scale)) !important;
    }`,
  );
  const css = `
    :root { --text-scale: 2 }
    input, textarea { font-size: ${2 * textVariants.body.fontSize}px !important }
    [role="heading"] { --text-scale: 1.5 }
    [role="tab"] { --text-scale: 1.2 }
    div[aria-hidden="true"] > [dir] { --text-scale: 1 }
    ${variantRules.join("")}`;
  await page.addInitScript((text) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(text);
    document.adoptedStyleSheets.push(styleSheet);
  }, css);
}
