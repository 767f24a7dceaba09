import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { chromium, type Page } from "@playwright/test";
import type { Reporter, TestCase } from "@playwright/test/reporter";

import { findChromium } from "../../support/chromium";

const SHEET_STYLES = `
  body { margin: 0; width: max-content; max-width: 2050px; display: flex; flex-wrap: wrap; background: #888 }
  figure { margin: 10px; font: 16px/28px sans-serif; color: #fff }
  img { display: block }
`;

/** Draws the pictures in `directory` side by side into `<directory>-<sheet number>.png`. */
async function writeContactSheets(page: Page, directory: string) {
  const isWide = /(tablet|console[\\/](en-light|ru-dark))$/.test(directory);
  const [imageWidth, imagesPerSheet] = isWide ? [1000, 4] : [390, 10];
  const images = readdirSync(directory).map((fileName) => ({
    name: path.parse(fileName).name,
    base64: readFileSync(path.join(directory, fileName), "base64"),
  }));
  for (let sheetNumber = 1; images.length > 0; sheetNumber += 1) {
    const figures = images
      .splice(0, imagesPerSheet)
      .map(
        ({ name, base64 }) =>
          `<figure>${name}<img width="${imageWidth}" src="data:image/png;base64,${base64}"></figure>`,
      );
    await page.setContent(`<!doctype html><style>${SHEET_STYLES}</style>${figures.join("")}`);
    const sheetPath = `${directory}-${sheetNumber}.png`;
    await page.locator("body").screenshot({ path: sheetPath });
    console.log(`Contact sheet: ${sheetPath}`);
  }
}

export default class ContactSheetReporter implements Reporter {
  private readonly directories = new Set<string>();

  onTestEnd({ annotations }: TestCase) {
    for (const { type, description } of annotations) {
      if (type === "screenshot" && description) this.directories.add(path.dirname(description));
    }
  }

  async onEnd() {
    const browser = await chromium.launch({ executablePath: findChromium() });
    const page = await browser.newPage();
    for (const directory of this.directories) await writeContactSheets(page, directory);
    await browser.close();
  }
}
