"use dom";

import type { DOMProps } from "expo/dom";
import { type ReactElement, useEffect, useEffectEvent, useRef } from "react";

import { loadPdf, type PdfSource } from "./load-pdf";
import { mountPdfViewer } from "./mount-pdf-viewer";
import { viewerCss } from "./pdf-assets";

type PdfViewProps = PdfSource & {
  label: string;
  onPageChange: (pageNumber: number, pageCount: number) => void;
  onPasswordRequired: () => void;
  onError: (message: string) => void;
  dom?: DOMProps;
};

const CSS = `${viewerCss}
:root { color-scheme: normal; }
.pdf-scroller { position: absolute; inset: 0; overflow: auto; overscroll-behavior: contain; }
.pdfViewer .page.loadingIcon::after { content: none; background: none; }`;

/** Shows one file for its lifetime: give it a new `key` for another file or password. */
export default function PdfView(props: PdfViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);

  const openPdf = useEffectEvent((container: HTMLDivElement, signal: AbortSignal): void => {
    function handleError(error: unknown): void {
      if (signal.aborted) return;
      if (error instanceof Error && error.name === "PasswordException") props.onPasswordRequired();
      else props.onError(String(error));
    }
    loadPdf(props, handleError, signal)
      .then((pdf) => {
        const reportPage = (pageNumber: number): void =>
          props.onPageChange(pageNumber, pdf.numPages);
        mountPdfViewer(container, pdf, reportPage, signal);
      })
      .catch(handleError);
  });

  useEffect(() => {
    const controller = new AbortController();
    if (containerRef.current) openPdf(containerRef.current, controller.signal);
    return () => controller.abort();
  }, []);

  return (
    <>
      <style>{CSS}</style>
      <div
        ref={containerRef}
        className="pdf-scroller"
        role="document"
        aria-label={props.label}
        tabIndex={0}
      >
        <div className="pdfViewer" />
      </div>
    </>
  );
}
