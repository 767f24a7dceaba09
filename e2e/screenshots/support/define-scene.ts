import path from "node:path";

import type { Page } from "@playwright/test";

import { DEMO_ACCOUNTS } from "../../../dev/demo-organisation/accounts";
import { ROOT_DIRECTORY } from "../../../dev/project-paths";
import { type Fixtures, test } from "../../support/fixtures";
import { emulateLargeText, emulateSafeArea } from "./emulate-device";

/** Longer than the longest motion token, so that sheets and transitions have ended. */
const ANIMATION_TIMEOUT_MS = 600;

type SceneContext = Fixtures & { page: Page; account: (typeof DEMO_ACCOUNTS)["en"] };

type SceneOptions = {
  /** A main scene is also captured at 320 points, on a tablet and with text at 200%. */
  isMain?: boolean;
  /** The scene starts on Connect instead of in the demo account of its language. */
  isSignedOut?: boolean;
  path?: string;
};

/** Saves screenshots/<feature>/<variant>/<name>.png once `prepareScreen` has resolved. */
export function defineScene(
  name: string,
  options: SceneOptions,
  prepareScreen: (context: SceneContext) => Promise<void>,
) {
  const tag = options.isMain ? ["@main"] : [];
  test(name, { tag }, async ({ page, gateway, language, t, signIn, setOffline }, testInfo) => {
    const account = DEMO_ACCOUNTS[language];
    await emulateSafeArea(page);
    if (testInfo.project.name === "large-text") await emulateLargeText(page);
    if (options.isSignedOut) await page.goto(options.path ?? "/");
    else await signIn(account, options.path);
    await prepareScreen({ page, gateway, language, t, signIn, setOffline, account });
    await page.evaluate(() => document.fonts.ready);
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);

    const feature = path.basename(testInfo.titlePath[0] ?? "", ".scenes.ts");
    const imagePath = path.join(
      ROOT_DIRECTORY,
      "screenshots",
      feature,
      testInfo.project.name,
      `${name}.png`,
    );
    await page.screenshot({ path: imagePath });
    testInfo.annotations.push({ type: "screenshot", description: imagePath });
  });
}
