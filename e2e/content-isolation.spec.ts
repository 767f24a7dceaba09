import { createServer } from "node:http";

import type { Page } from "@playwright/test";

import { closeServer, listenOnPort } from "../dev/processes/ports";
import { buildDocxWithRemoteContent } from "./support/build-docx";
import { buildPdf } from "./support/build-pdf";
import { test as baseTest, expect } from "./support/fixtures";
import { openFile } from "./support/open-file";

type RemoteServer = { url: string; requestPaths: string[] };

/** A loopback server that stands for any host which a document might name. */
const test = baseTest.extend<{ remote: RemoteServer }>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  remote: async ({}, provide) => {
    const requestPaths: string[] = [];
    const server = createServer((request, response) => {
      requestPaths.push(request.url ?? "");
      response.end();
    });
    await provide({ url: `http://127.0.0.1:${await listenOnPort(server)}`, requestPaths });
    await closeServer(server);
  },
});

/** The control request shows that the server is reachable and that earlier ones had time to arrive. */
async function expectOnlyControlRequest(page: Page, remote: RemoteServer) {
  await page.evaluate(
    (url) => fetch(url, { mode: "no-cors" }).then(({ type }) => type),
    `${remote.url}/control`,
  );
  expect(remote.requestPaths).toEqual(["/control"]);
  expect(page.context().pages()).toHaveLength(1);
  expect(page.url()).toContain("/document/");
}

function buildHtml(url: string) {
  return `<html><head>
    <meta http-equiv="refresh" content="0; url=${url}/refresh">
    <link rel="stylesheet" href="${url}/stylesheet"><style>@import "${url}/import";</style>
    <script src="${url}/script"></script><script>fetch("${url}/inline")</script>
  </head><body>
    <p><a href="${url}/link" target="_top">Supplier site</a></p>
    <p style="border-image: url(${url}/style) 1; border-style: solid">Terms</p>
    <img src="${url}/image" onerror="fetch('${url}/handler')"><iframe src="${url}/frame"></iframe>
    <video poster="${url}/poster"></video><object data="${url}/object"></object>
  </body></html>`;
}

test("rich text runs no script, loads nothing and does not navigate", async ({
  page,
  gateway,
  signIn,
  remote,
}) => {
  await openFile({ gateway, signIn }, { fileName: "terms.html", content: buildHtml(remote.url) });
  const frame = page.frameLocator("iframe");

  await frame.getByText("Supplier site").click();

  await expect(frame.getByText("Terms")).toBeVisible();
  await expectOnlyControlRequest(page, remote);
});

test("the rich text editor runs no script and loads nothing", async ({
  page,
  gateway,
  signIn,
  remote,
}) => {
  await openFile(
    { gateway, signIn },
    { fileName: "terms.html", content: buildHtml(remote.url), route: "edit" },
  );

  await page.getByRole("button", { name: "Edit anyway" }).click();
  await page.getByText("Supplier site").click({ force: true });

  await expectOnlyControlRequest(page, remote);
});

test("a DOCX runs no script, loads nothing and does not navigate", async ({
  page,
  gateway,
  signIn,
  remote,
}) => {
  const content = await buildDocxWithRemoteContent(remote.url);
  await openFile({ gateway, signIn }, { fileName: "terms.docx", content });

  await page.frameLocator("iframe").getByText("Supplier site").click();

  await expectOnlyControlRequest(page, remote);
});

test("a PDF runs no script and does not navigate", async ({ page, gateway, signIn, remote }) => {
  const content = buildPdf({ pageCount: 1, remoteUrl: remote.url });
  await openFile({ gateway, signIn }, { fileName: "terms.pdf", content });

  await page.locator(".linkAnnotation a").click();

  await expectOnlyControlRequest(page, remote);
});
