import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { printToFileAsync } from "expo-print";

import type { Photo } from "../camera";

const A4_SIZE_POINTS = { width: 595, height: 842 };
/** About 170 dpi on A4, at which small print stays readable. */
const MAX_SIDE_PIXELS = 2000;
const JPEG_QUALITY = 0.7;

/** A page's box is 1.4 times its width, just under A4's ratio, so rounding adds no blank page. */
const PAGE_STYLE = `@page { margin: 0 }
body { margin: 0 }
div { position: relative; padding-top: 140%; page-break-inside: avoid }
div + div { page-break-before: always }
img { position: absolute; top: 0; left: 0; width: 100%; height: 100%; object-fit: contain }`;

async function encodePhoto({ uri, width, height }: Photo): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const scale = MAX_SIDE_PIXELS / Math.max(width, height);
  if (scale < 1) context.resize({ width: Math.round(width * scale) });
  const image = await context.renderAsync();
  try {
    const { base64 } = await image.saveAsync({
      base64: true,
      compress: JPEG_QUALITY,
      format: SaveFormat.JPEG,
    });
    if (!base64) throw new Error(`saveAsync returned no base64 for uri ${uri}`);
    return base64;
  } finally {
    image.release();
    context.release();
  }
}

/** The photos are inlined because expo-print cannot load local files on iOS. */
export async function createPhotoPdf(photos: readonly Photo[]): Promise<string> {
  let pages = "";
  // One at a time, because a decoded photo takes about 50 MB of memory.
  for (const photo of photos)
    pages += `<div><img src="data:image/jpeg;base64,${await encodePhoto(photo)}"></div>`;
  const html = `<!doctype html><style>${PAGE_STYLE}</style>${pages}`;
  return (await printToFileAsync({ html, ...A4_SIZE_POINTS })).uri;
}
