import { useEffect, useEffectEvent, useImperativeHandle } from "react";

import type { Camera, Photo, PhotoViewProps, QrScannerViewProps } from "@/platform/camera";

/** `takePhoto` and `createPdf` need a mocked result. `scanCode` reaches the mounted scanner. */
export function createFakeCamera() {
  const takePhoto = jest.fn<Promise<Photo>, []>();
  const scanListeners = new Set<QrScannerViewProps["onScan"]>();

  function PhotoView({ ref, onReady }: PhotoViewProps) {
    const reportReady = useEffectEvent(onReady);
    useEffect(() => reportReady(), []);
    useImperativeHandle(ref, () => ({ takePhoto }));
    return null;
  }

  function QrScannerView({ onScan }: QrScannerViewProps) {
    useEffect(() => {
      scanListeners.add(onScan);
      return () => void scanListeners.delete(onScan);
    }, [onScan]);
    return null;
  }

  const camera = {
    requestPermission: jest.fn().mockResolvedValue(true),
    createPdf: jest.fn<Promise<string>, [readonly Photo[]]>(),
    PhotoView,
    QrScannerView,
  } satisfies Camera;
  const scanCode = (text: string) => scanListeners.forEach((listener) => listener(text));
  return { ...camera, takePhoto, scanCode };
}
