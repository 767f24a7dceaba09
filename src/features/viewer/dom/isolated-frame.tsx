import { type CSSProperties, type ReactElement, useEffect, useEffectEvent, useState } from "react";

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:; " +
  "base-uri 'none'; form-action 'none'";

const EMPTY_PAGE = `<!doctype html><meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`;

type IsolatedFrameProps = {
  label: string;
  /** Fills the frame's empty document. `signal` aborts when the frame unmounts. */
  onReady: (frameDocument: Document, signal: AbortSignal) => void;
};

/** A frame whose content can neither run script nor make a request. */
export function IsolatedFrame({ label, onReady }: IsolatedFrameProps): ReactElement {
  const [frameDocument, setFrameDocument] = useState<Document | null>(null);
  const notifyReady = useEffectEvent(onReady);

  useEffect(() => {
    const controller = new AbortController();
    if (frameDocument) notifyReady(frameDocument, controller.signal);
    return () => controller.abort();
  }, [frameDocument]);

  return (
    <iframe
      title={label}
      srcDoc={EMPTY_PAGE}
      // The policy blocks the content's script. Without allow-scripts, WebKit would also block
      // the gesture listeners that the parent page adds.
      sandbox="allow-same-origin allow-scripts"
      style={FRAME_STYLE}
      onLoad={(event) => setFrameDocument(event.currentTarget.contentDocument)}
    />
  );
}

/** A Content Security Policy does not govern navigation, so links lose their targets. */
export function removeLinkTargets(root: ParentNode): void {
  for (const link of root.querySelectorAll("a, area")) {
    link.removeAttribute("href");
    link.removeAttribute("xlink:href");
  }
}

const FRAME_STYLE: CSSProperties = {
  position: "absolute",
  inset: 0,
  width: "100%",
  height: "100%",
  border: 0,
};
