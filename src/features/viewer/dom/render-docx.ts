import { renderAsync } from "docx-preview";
import JSZip from "jszip";

import { removeLinkTargets } from "./isolated-frame";
import { addZoomListener, resizeAroundPoint } from "./zoom-gestures";

/** On a tablet the page stops growing, as it does in the PDF viewer. */
const MAX_FIT_SCALE = 1.25;

const CSS = `
html { -webkit-text-size-adjust: none; }
body { margin: 0; }
#bounds { margin: 0 auto; overflow: hidden; }
#pages { width: max-content; transform-origin: 0 0; }
#pages .docx-wrapper { background: none; padding: 0; }
#pages .docx-wrapper > section.docx { box-shadow: none; margin-bottom: 16px; }`;

/** Shape groups, charts, diagrams, embedded objects and inserted files, which docx-preview skips. */
const OMITTED_ELEMENT_PATTERN = /<(v:group|wpg:wgp|c:chart|dgm:relIds|w:object|w:altChunk)[\s/>]/;

export async function hasOmittedContent(bytes: Uint8Array): Promise<boolean> {
  const archive = await JSZip.loadAsync(bytes);
  const parts = archive.file(/^word\/[^/]+\.xml$/);
  const xmlTexts = await Promise.all(parts.map((part) => part.async("string")));
  return xmlTexts.some((xml) => OMITTED_ELEMENT_PATTERN.test(xml));
}

/** Otherwise one landscape page would make every portrait page narrower than the screen. */
function shrinkWidePages(pages: HTMLElement): void {
  const sections = [...pages.querySelectorAll<HTMLElement>("section.docx")];
  const widths = sections.map((section) => section.offsetWidth);
  const [firstWidth] = widths;
  for (const [index, section] of sections.entries()) {
    const width = widths[index];
    if (firstWidth && width && width > firstWidth) section.style.zoom = String(firstWidth / width);
  }
}

/** Draws the pages at their paper size and scales them to the width of the frame. */
export async function renderDocx(
  bytes: Uint8Array,
  frameDocument: Document,
  signal: AbortSignal,
): Promise<void> {
  const { documentElement, head, body } = frameDocument;
  const style = head.appendChild(frameDocument.createElement("style"));
  style.textContent = CSS;
  const bounds = Object.assign(frameDocument.createElement("div"), { id: "bounds" });
  const pages = Object.assign(frameDocument.createElement("div"), { id: "pages" });
  await renderAsync(bytes, pages, pages, {
    renderAltChunks: false,
    renderChanges: true,
    useBase64URL: true,
  });
  removeLinkTargets(pages);
  body.appendChild(bounds).appendChild(pages);
  shrinkWidePages(pages);

  let currentZoom = 1;
  function applyScale(): void {
    const scale =
      Math.min(MAX_FIT_SCALE, documentElement.clientWidth / pages.offsetWidth) * currentZoom;
    pages.style.transform = `scale(${scale})`;
    bounds.style.width = `${pages.offsetWidth * scale}px`;
    bounds.style.height = `${pages.offsetHeight * scale}px`;
  }

  applyScale();
  const resizeObserver = new ResizeObserver(applyScale);
  resizeObserver.observe(pages);
  signal.addEventListener("abort", () => resizeObserver.disconnect());
  frameDocument.defaultView?.addEventListener("resize", applyScale, { signal });
  addZoomListener(
    documentElement,
    (zoom, origin) => {
      currentZoom = zoom;
      resizeAroundPoint(documentElement, bounds, origin, applyScale);
    },
    signal,
  );
}
