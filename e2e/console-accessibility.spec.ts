import { AxeBuilder } from "@axe-core/playwright";

import { DESKTOP_VIEWPORT, visitConsolePages } from "./support/console";
import { expect, test } from "./support/fixtures";

const VARIANTS = [
  { locale: "en-GB", colorScheme: "light", viewport: DESKTOP_VIEWPORT },
  { locale: "ru-RU", colorScheme: "dark", viewport: { width: 320, height: 640 } },
] as const;

for (const variant of VARIANTS) {
  test.describe(`${variant.locale}, ${variant.colorScheme}, ${variant.viewport.width} wide`, () => {
    test.use(variant);

    test("every console page passes axe, fits the window and obeys its CSP", async ({
      page,
      gateway,
    }) => {
      test.slow();
      const policyViolations: string[] = [];
      page.on("console", (message) => {
        if (message.text().includes("Content Security Policy"))
          policyViolations.push(message.text());
      });

      await visitConsolePages(page, gateway.url, async (name) => {
        // Preloading would fetch the stylesheets, which the policy forbids.
        const { violations } = await new AxeBuilder({ page })
          .options({ preload: false })
          .setLegacyMode()
          .analyze();
        expect
          .soft(
            violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`),
            name,
          )
          .toEqual([]);
        expect
          .soft(await page.evaluate(() => document.documentElement.scrollWidth), name)
          .toBe(variant.viewport.width);
      });

      expect(policyViolations).toEqual([]);
    });
  });
}
