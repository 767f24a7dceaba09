import { fromBase64 } from "@exodus/bytes/base64.js";
import {
  getDocument,
  PDFDataRangeTransport,
  type PDFDocumentProxy,
  PDFWorker,
} from "pdfjs-dist/legacy/build/pdf.mjs";

import { base64ByFileName, workerScript } from "./pdf-assets";
import { type RangeReader, readByteRange } from "./range-reader";

export type PdfSource = { sizeBytes: number; password: string | null; readRange: RangeReader };

/** pdf.js reads one chunk for every page when it opens a file, so chunks are kept small. */
const RANGE_CHUNK_BYTES = 16 * 1024;

/** Serves fonts, character maps and image decoders from the bundle instead of by URL. */
class BundledDataFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const base64 = base64ByFileName[filename];
    if (base64 === undefined) throw new Error(`filename ${filename} is not a bundled PDF asset`);
    return fromBase64(base64);
  }
}

function startWorker(signal: AbortSignal): PDFWorker {
  const scriptUrl = URL.createObjectURL(new Blob([workerScript], { type: "text/javascript" }));
  const port = new Worker(scriptUrl);
  signal.addEventListener("abort", () => {
    port.terminate();
    URL.revokeObjectURL(scriptUrl);
  });
  return PDFWorker.create({ port });
}

/** Reads only the byte ranges that the visible pages need. Aborting `signal` frees the file. */
export function loadPdf(
  { sizeBytes, password, readRange }: PdfSource,
  onReadError: (error: unknown) => void,
  signal: AbortSignal,
): Promise<PDFDocumentProxy> {
  const range = new PDFDataRangeTransport(sizeBytes, null);
  range.requestDataRange = (startOffset, endOffset): void => {
    readByteRange(readRange, startOffset, endOffset)
      .then((bytes) => range.onDataRange(startOffset, bytes))
      .catch(onReadError);
  };
  return getDocument({
    range,
    password: password ?? undefined,
    worker: startWorker(signal),
    rangeChunkSize: RANGE_CHUNK_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    isEvalSupported: false,
    useWorkerFetch: false,
    BinaryDataFactory: BundledDataFactory,
  }).promise;
}
