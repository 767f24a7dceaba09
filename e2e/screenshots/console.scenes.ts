import path from "node:path";

import { ROOT_DIRECTORY } from "../../dev/project-paths";
import { DESKTOP_VIEWPORT, visitConsolePages } from "../support/console";
import { test } from "../support/fixtures";

test.use({ deviceScaleFactor: 1 });

test("pages", { tag: "@main" }, async ({ page, gateway }, testInfo) => {
  test.slow();
  const variant = testInfo.project.name;
  if (variant !== "tablet")
    await page.setViewportSize(
      variant === "small" ? { width: 320, height: 760 } : DESKTOP_VIEWPORT,
    );

  await visitConsolePages(page, gateway.url, async (name) => {
    const imagePath = path.join(ROOT_DIRECTORY, "screenshots/console", variant, `${name}.png`);
    await page.screenshot({ path: imagePath });
    testInfo.annotations.push({ type: "screenshot", description: imagePath });
  });
});
