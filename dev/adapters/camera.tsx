import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useState } from "react";

import type { Camera, Photo, PhotoViewProps, QrScannerViewProps } from "@/platform/camera";

import { buildJpegPdf } from "./jpeg-pdf";
import { arePermissionsDenied } from "./preview-permissions";

const PHOTO_SIZE = { width: 900, height: 1200 };

/** Draws a sheet of paper on a desk, which stands for what the lens sees. */
function drawPhoto(pageNumber: number): Photo {
  const canvas = Object.assign(document.createElement("canvas"), PHOTO_SIZE);
  const context = canvas.getContext("2d");
  if (!context) throw new Error("The canvas has no 2d context");
  context.fillStyle = "#4B4238";
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.rotate(0.015);
  context.fillStyle = "#F7F5EF";
  context.fillRect(130, 110, 660, 940);
  context.fillStyle = "#55524C";
  context.font = "44px serif";
  context.fillText(`No. ${pageNumber}`, 200, 230);
  context.fillStyle = "#C4C0B6";
  for (let lineIndex = 0; lineIndex < 18; lineIndex++)
    context.fillRect(200, 290 + lineIndex * 38, lineIndex % 5 === 4 ? 300 : 520, 10);
  return { uri: canvas.toDataURL("image/jpeg"), ...PHOTO_SIZE };
}

function PhotoView({ ref, onReady }: PhotoViewProps): ReactElement {
  const [scene, setScene] = useState(() => ({ pageNumber: 1, photo: drawPhoto(1) }));
  const reportReady = useEffectEvent(onReady);
  useEffect(() => reportReady(), []);
  useImperativeHandle(ref, () => ({
    takePhoto() {
      const pageNumber = scene.pageNumber + 1;
      setScene({ pageNumber, photo: drawPhoto(pageNumber) });
      return Promise.resolve(scene.photo);
    },
  }));
  return <img alt="" src={scene.photo.uri} style={{ flex: 1, minHeight: 0, objectFit: "cover" }} />;
}

/** Enter "scans" the typed text. */
function QrScannerView({ onScan }: QrScannerViewProps): ReactElement {
  return (
    <input
      aria-label="QR code text"
      placeholder="QR code text"
      onKeyDown={({ key, currentTarget }) => key === "Enter" && onScan(currentTarget.value)}
      style={{ margin: "auto", padding: 12 }}
    />
  );
}

export const previewCamera: Camera = {
  requestPermission: () => Promise.resolve(!arePermissionsDenied()),
  PhotoView,
  QrScannerView,
  createPdf: async (photos) => URL.createObjectURL(await buildJpegPdf(photos)),
};
