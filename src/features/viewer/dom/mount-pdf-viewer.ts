// pdf_viewer.mjs reads the global that pdf.mjs defines, so pdf.mjs must be imported first.
import { AnnotationMode, type PDFDocumentProxy } from "pdfjs-dist/legacy/build/pdf.mjs";
import { EventBus, PDFLinkService, PDFViewer } from "pdfjs-dist/legacy/web/pdf_viewer.mjs";

import { addZoomListener, resizeAroundPoint } from "./zoom-gestures";

/** Pages are stretched during a pinch and drawn again once it pauses for this long. */
const REDRAW_DELAY_MS = 200;
/** iOS limits a WebView's canvas memory; pdf.js draws the visible area sharp beyond this size. */
const MAX_CANVAS_PIXELS = 5 * 1024 * 1024;

/** Shows `pdf` as a continuous list in which only the pages near the viewport are drawn. */
export function mountPdfViewer(
  container: HTMLDivElement,
  pdf: PDFDocumentProxy,
  onPageChange: (pageNumber: number) => void,
  signal: AbortSignal,
): void {
  const eventBus = new EventBus();
  const linkService = new PDFLinkService({ eventBus, ignoreDestinationZoom: true });
  linkService.externalLinkEnabled = false;
  const viewer = new PDFViewer({
    container,
    eventBus,
    linkService,
    // Form fields are drawn as part of the page: typing into them would never be saved.
    annotationMode: AnnotationMode.ENABLE,
    enableAutoLinking: false,
    maxCanvasPixels: MAX_CANVAS_PIXELS,
    removePageBorders: true,
  });
  let fitScale = 1;

  function fitToWidth(): void {
    if (container.clientWidth === 0) return;
    // "auto" fits the width, up to 125% of the paper size on a tablet.
    viewer.currentScaleValue = "auto";
    fitScale = viewer.currentScale;
  }

  const resizeObserver = new ResizeObserver(fitToWidth);
  eventBus.on("pagesinit", () => {
    fitToWidth();
    resizeObserver.observe(container, { box: "border-box" });
    onPageChange(1);
  });
  eventBus.on("pagechanging", () => onPageChange(viewer.currentPageNumber));
  addZoomListener(
    container,
    (zoom, origin) => {
      const page = container.querySelector(`[data-page-number="${viewer.currentPageNumber}"]`);
      if (!page) return;
      const scaleFactor = (fitScale * zoom) / viewer.currentScale;
      resizeAroundPoint(container, page, origin, () =>
        viewer.updateScale({ scaleFactor, drawingDelay: REDRAW_DELAY_MS }),
      );
    },
    signal,
  );
  signal.addEventListener("abort", () => resizeObserver.disconnect());

  linkService.setViewer(viewer);
  linkService.setDocument(pdf);
  viewer.setDocument(pdf);
}
