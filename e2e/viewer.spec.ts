import { buildDocxWithRemoteContent } from "./support/build-docx";
import { buildPdf } from "./support/build-pdf";
import { expect, test } from "./support/fixtures";
import { openFile } from "./support/open-file";

test("a 50 MB PDF scrolls to its last page with few pages drawn", async ({
  page,
  gateway,
  signIn,
}) => {
  const content = buildPdf({ pageCount: 200, imageBytes: 260_000 });
  await openFile({ gateway, signIn }, { fileName: "scan.pdf", content });
  await expect(page.getByText("1 of 200")).toBeVisible({ timeout: 60_000 });

  await page.getByRole("document", { name: "scan.pdf" }).press("End");

  await expect(page.getByText("Sheet 200")).toBeInViewport();
  await expect(page.getByText("200 of 200")).toBeVisible();
  expect(await page.locator("canvas").count()).toBeLessThan(15);
});

test("a double tap zooms a PDF", async ({ page, gateway, signIn }) => {
  await openFile(
    { gateway, signIn },
    { fileName: "scan.pdf", content: buildPdf({ pageCount: 1 }) },
  );
  await page.getByText("Sheet 1").waitFor();
  const scroller = page.getByRole("document", { name: "scan.pdf" });

  await scroller.dblclick();

  await expect
    .poll(() => scroller.evaluate((element) => element.scrollWidth / element.clientWidth))
    .toBeGreaterThan(2);
});

for (const fileName of ["broken.pdf", "broken.docx", "broken.jpg"]) {
  test(`${fileName} gets a message and the offer of another app`, async ({
    page,
    gateway,
    signIn,
  }) => {
    await openFile({ gateway, signIn }, { fileName, content: "Not what the name says" });

    await expect(page.getByText("The file cannot be shown")).toBeVisible();
    await expect(page.getByText("Open in another app")).toBeVisible();
  });
}

test("formatted text survives a reload and saves as a new version", async ({
  page,
  gateway,
  signIn,
}) => {
  const file = {
    fileName: "memo.html",
    content: "<p>Total: <b>due</b> </p>",
    route: "edit" as const,
  };
  const documentId = await openFile({ gateway, signIn }, file);
  await page.getByRole("toolbar").waitFor();
  await page.getByRole("textbox", { name: "Document text" }).click();
  await page.keyboard.press("Enter");
  await page.getByRole("button", { name: "Heading" }).click();
  await page.keyboard.type("Итог");
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByText("Your changes are kept as a draft").waitFor();

  await page.goto(`/document/${documentId}/edit`);
  await page.getByRole("heading", { name: "Итог" }).waitFor();
  await page.getByRole("button", { name: "Save" }).click();

  const getVersions = async () => (await gateway.integration.getDocument(documentId)).versions;
  await expect.poll(getVersions).toHaveLength(2);
  const html = String(await gateway.integration.getFile((await getVersions())[1]!.storageKey));
  expect(html).toMatch(/<strong>due<\/strong>.*<h2>.*Итог.*<\/h2>/);
});

test("rich text that is only opened makes no version", async ({ page, gateway, signIn }) => {
  await openFile(
    { gateway, signIn },
    { fileName: "memo.html", content: "<div><i>Note</i></div>", route: "edit" },
  );
  await page.getByRole("toolbar").waitFor();

  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText("Nothing changed, so there is no new version")).toBeVisible();
});

test("a DOCX says when its preview leaves something out", async ({ page, gateway, signIn }) => {
  const content = await buildDocxWithRemoteContent("about:blank");
  await openFile({ gateway, signIn }, { fileName: "terms.docx", content });

  await expect(page.getByText(/embedded objects are not shown/)).toBeVisible();
});
