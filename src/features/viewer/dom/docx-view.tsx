"use dom";

import type { DOMProps } from "expo/dom";
import type { ReactElement } from "react";

import { IsolatedFrame } from "./isolated-frame";
import { type RangeReader, readByteRange } from "./range-reader";
import { hasOmittedContent, renderDocx } from "./render-docx";

type DocxViewProps = {
  label: string;
  sizeBytes: number;
  readRange: RangeReader;
  onLoad: (isContentOmitted: boolean) => void;
  onError: (message: string) => void;
  dom?: DOMProps;
};

/** Shows one file for its lifetime: give it a new `key` for another file. */
export default function DocxView(props: DocxViewProps): ReactElement {
  async function showDocx(frameDocument: Document, signal: AbortSignal): Promise<void> {
    try {
      const bytes = await readByteRange(props.readRange, 0, props.sizeBytes);
      await renderDocx(bytes, frameDocument, signal);
      props.onLoad(await hasOmittedContent(bytes));
    } catch (error) {
      props.onError(String(error));
    }
  }

  return (
    <IsolatedFrame
      label={props.label}
      onReady={(frameDocument, signal) => void showDocx(frameDocument, signal)}
    />
  );
}
