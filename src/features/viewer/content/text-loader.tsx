import { getBOMEncoding } from "@exodus/bytes/encoding-lite.js";
import type { ReactElement } from "react";

import { useAdapters } from "@/state/app-state-provider";
import { getContentPath } from "@/sync/files/content-path";
import type { LocalVersion } from "@/sync/views/local-rows";

import { getContentKind } from "../content-kind";
import { ContentProblem, LoadingOverlay } from "../content-states";
import { decodeText, getXmlEncoding } from "../decode-text";
import { useLoadedValue } from "../use-loaded-value";
import { EncodingChoice } from "./encoding-choice";

export type DecodedFile = {
  text: string;
  /** Null when the file was read without asking the user. */
  chosenEncoding: string | null;
  hasByteOrderMark: boolean;
};

type TextLoaderProps = { version: LocalVersion; onLoad: (file: DecodedFile) => void };

/** Reads a stored version as strict UTF-8, and asks the user for the encoding when that fails. */
export function TextLoader({ version, onLoad }: TextLoaderProps): ReactElement {
  const { files } = useAdapters();

  function deliverText(bytes: Uint8Array, chosenEncoding: string | null): boolean {
    const defaultEncoding = getContentKind(version) === "xml" ? getXmlEncoding(bytes) : "UTF-8";
    const text = decodeText(bytes, chosenEncoding ?? defaultEncoding);
    if (text === null) return false;
    onLoad({ text, chosenEncoding, hasByteOrderMark: getBOMEncoding(bytes) !== null });
    return true;
  }

  const undecodedBytes = useLoadedValue(async () => {
    const bytes = await files.readBytes(getContentPath(version.hashSha256));
    return deliverText(bytes, null) ? null : bytes;
  });

  if (undecodedBytes.status === "failed") {
    return <ContentProblem version={version} problem="corrupt" />;
  }
  const bytes = undecodedBytes.status === "loaded" ? undecodedBytes.value : null;
  if (bytes === null) return <LoadingOverlay />;
  return <EncodingChoice bytes={bytes} onChoose={(encoding) => deliverText(bytes, encoding)} />;
}
