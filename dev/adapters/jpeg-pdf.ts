import type { Photo } from "@/platform/camera";

async function buildPageObjects({ uri, width, height }: Photo, index: number): Promise<Blob[]> {
  const objectNumber = 3 + index * 3;
  const jpeg = await (await fetch(uri)).blob();
  const content = `${width} 0 0 ${height} 0 0 cm /I Do`;
  const page = `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${width} ${height}]
    /Contents ${objectNumber + 1} 0 R /Resources << /XObject << /I ${objectNumber + 2} 0 R >> >> >>`;
  const image = `<< /Subtype /Image /Width ${width} /Height ${height} /ColorSpace /DeviceRGB
    /BitsPerComponent 8 /Filter /DCTDecode /Length ${jpeg.size} >>`;
  return [
    new Blob([page]),
    new Blob([`<< /Length ${content.length} >>\nstream\n${content}\nendstream`]),
    new Blob([`${image}\nstream\n`, jpeg, "\nendstream"]),
  ];
}

/** Stands in for expo-print, which makes no file in a browser. */
export async function buildJpegPdf(photos: readonly Photo[]): Promise<Blob> {
  const pageReferences = photos.map((_, index) => `${3 + index * 3} 0 R`).join(" ");
  const objects = [
    new Blob(["<< /Type /Catalog /Pages 2 0 R >>"]),
    new Blob([`<< /Type /Pages /Count ${photos.length} /Kids [${pageReferences}] >>`]),
    ...(await Promise.all(photos.map(buildPageObjects))).flat(),
  ];
  let body = new Blob(["%PDF-1.4\n"]);
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.size).padStart(10, "0")} 00000 n \n`;
    body = new Blob([body, `${index + 1} 0 obj\n`, object, "\nendobj\n"]);
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.size}\n%%EOF`;
  return new Blob([body, crossReferences, trailer], { type: "application/pdf" });
}
