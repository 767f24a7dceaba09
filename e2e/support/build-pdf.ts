import { randomBytes } from "node:crypto";

const IMAGE_WIDTH = 512;

type PdfOptions = {
  pageCount: number;
  /** Size of the incompressible image on each page, which stands for a scan. */
  imageBytes?: number;
  /** Adds a link over each page and a script that runs on opening, both aimed at this URL. */
  remoteUrl?: string;
};

function buildStream(dictionary: string, data: Buffer): Buffer {
  const header = `<< ${dictionary} /Length ${data.length} >>\nstream\n`;
  return Buffer.concat([Buffer.from(header), data, Buffer.from("\nendstream")]);
}

function buildPageObjects(pageIndex: number, options: PdfOptions): Buffer[] {
  const objectNumber = 3 + pageIndex * 3;
  const imageHeight = Math.ceil((options.imageBytes ?? 1) / IMAGE_WIDTH);
  const link = options.remoteUrl
    ? `/Annots [<< /Subtype /Link /Rect [0 0 595 842] /A << /S /URI /URI (${options.remoteUrl}) >> >>]`
    : "";
  const page = `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents ${objectNumber + 1} 0 R ${link}
    /Resources << /Font << /F << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >>
    /XObject << /I ${objectNumber + 2} 0 R >> >> >>`;
  const content = `BT /F 32 Tf 60 760 Td (Sheet ${pageIndex + 1}) Tj ET 475 0 0 475 60 240 cm /I Do`;
  const image = `/Subtype /Image /Width ${IMAGE_WIDTH} /Height ${imageHeight} /ColorSpace /DeviceGray /BitsPerComponent 8`;
  return [
    Buffer.from(page),
    buildStream("", Buffer.from(content)),
    buildStream(image, randomBytes(IMAGE_WIDTH * imageHeight)),
  ];
}

/** Builds a PDF whose page N reads "Sheet N" in a font that the file does not embed. */
export function buildPdf(options: PdfOptions): Buffer {
  const pageIndexes = Array.from({ length: options.pageCount }, (_, index) => index);
  const pageReferences = pageIndexes.map((index) => `${3 + index * 3} 0 R`).join(" ");
  const openAction = options.remoteUrl
    ? `/OpenAction << /S /JavaScript /JS (app.launchURL\\("${options.remoteUrl}"\\)) >>`
    : "";
  const objects = [
    Buffer.from(`<< /Type /Catalog /Pages 2 0 R ${openAction} >>`),
    Buffer.from(`<< /Type /Pages /Count ${options.pageCount} /Kids [${pageReferences}] >>`),
    ...pageIndexes.flatMap((index) => buildPageObjects(index, options)),
  ];

  const header = Buffer.from("%PDF-1.4\n");
  const parts = [header];
  let offset = header.length;
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, body] of objects.entries()) {
    const part = Buffer.concat([
      Buffer.from(`${index + 1} 0 obj\n`),
      body,
      Buffer.from("\nendobj\n"),
    ]);
    crossReferences += `${String(offset).padStart(10, "0")} 00000 n \n`;
    parts.push(part);
    offset += part.length;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${offset}\n%%EOF`;
  return Buffer.concat([...parts, Buffer.from(crossReferences + trailer)]);
}
