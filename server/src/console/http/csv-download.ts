import { Readable } from "node:stream";

import { Logger, StreamableFile } from "@nestjs/common";
import { stringify } from "csv-stringify/sync";

import type { ConsolePage } from "./console-page.js";

const BYTE_ORDER_MARK = "\uFEFF";
/** Also after a separator, where a spreadsheet that splits on another one would start a cell. */
const FORMULA_START = /(?<=^|[,;\t\r\n])(?=["\s]{0,100}[=+\-@＝＋－＠])/g;

function neutralizeFormulas(cell: string): string {
  return cell.replaceAll(/[^\S\n]+/g, " ").replaceAll(FORMULA_START, "'");
}

/** Streams CSV that Excel opens by a double click, with the separator of the reader's language. */
export function createCsvDownload(
  page: ConsolePage,
  fileName: string,
  headers: string[],
  batches: AsyncIterable<string[][]> | string[][][],
): StreamableFile {
  const options = {
    delimiter: page.language === "ru" ? ";" : ",",
    record_delimiter: "windows",
    quoted: true,
    cast: { string: neutralizeFormulas },
  };
  async function* generateChunks(): AsyncGenerator<string> {
    yield BYTE_ORDER_MARK + stringify([headers], options);
    for await (const rows of batches) yield stringify(rows, options);
  }
  page.response.status(200).attachment(fileName);
  // Ending the response normally would pass a truncated file off as complete.
  return new StreamableFile(Readable.from(generateChunks(), { objectMode: false }), {
    type: "text/csv; charset=utf-8",
  }).setErrorHandler((error) => {
    new Logger("CsvDownload").error({ err: error }, `download of ${fileName} failed`);
    page.response.destroy();
  });
}
