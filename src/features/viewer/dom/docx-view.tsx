"use dom";

import type { DOMProps } from "expo/dom";
import type { ReactElement } from "react";

import { IsolatedFrame } from "./isolated-frame";
import { type RangeReader, readByteRange } from "./range-reader";
import { renderDocx } from "./render-docx";

type DocxViewProps = {
  label: string;
  sizeBytes: number;
  readRange: RangeReader;
  onLoad: () => void;
  onError: (message: string) => void;
  dom?: DOMProps;
};

/** Shows one file for its lifetime: give it a new `key` for another file. */
export default function DocxView(props: DocxViewProps): ReactElement {
  function showDocx(frameDocument: Document, signal: AbortSignal): void {
    readByteRange(props.readRange, 0, props.sizeBytes)
      .then((bytes) => renderDocx(bytes, frameDocument, signal))
      .then(
        () => props.onLoad(),
        (error: unknown) => props.onError(String(error)),
      );
  }

  return <IsolatedFrame label={props.label} onReady={showDocx} />;
}
