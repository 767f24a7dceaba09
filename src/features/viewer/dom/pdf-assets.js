// @preval
// Runs at build time (babel-plugin-preval). The WebView's page is a file:// URL, from which
// neither a worker nor `fetch` can load, so these files are embedded in the DOM bundle.
const { readdirSync, readFileSync } = require("node:fs");
const path = require("node:path");

const { transformSync } = require("esbuild");

const packageDirectory = path.dirname(require.resolve("pdfjs-dist/package.json"));

/** The oldest supported WebViews, which lack the nested CSS that pdf.js ships. */
const target = ["ios16.4", "chrome110"];

/** @param {string} relativePath */
function readPackageFile(relativePath) {
  return readFileSync(path.join(packageDirectory, relativePath));
}

/** @type {Record<string, string>} */
const base64ByFileName = {};
for (const directoryName of ["cmaps", "standard_fonts", "wasm"]) {
  for (const fileName of readdirSync(path.join(packageDirectory, directoryName))) {
    if (!/\.(bcmap|pfb|ttf|wasm)$/.test(fileName)) continue;
    const bytes = readPackageFile(`${directoryName}/${fileName}`);
    base64ByFileName[fileName] = bytes.toString("base64");
  }
}

// A file:// page can start a classic worker from a blob, but not a module worker.
const workerScript = transformSync(readPackageFile("legacy/build/pdf.worker.min.mjs"), {
  format: "iife",
  minify: true,
  define: { "import.meta.url": "self.location.href" },
}).code;

const viewerCss = transformSync(readPackageFile("legacy/web/pdf_viewer.css"), {
  loader: "css",
  target,
  minify: true,
}).code;

module.exports = { base64ByFileName, workerScript, viewerCss };
