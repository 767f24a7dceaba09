import type { ComponentType, Ref } from "react";

/** A JPEG in the system's cache directory. */
export type Photo = { uri: string; width: number; height: number };

export type PhotoViewHandle = { takePhoto: () => Promise<Photo> };

export type PhotoViewProps = {
  ref: Ref<PhotoViewHandle>;
  /** `takePhoto` may be called only after this. */
  onReady: () => void;
  onError: (error: Error) => void;
};

export type QrScannerViewProps = {
  /** Called repeatedly for as long as a code is in view. */
  onScan: (text: string) => void;
  onError: (error: Error) => void;
};

/** Both views fill their parent and need the permission before they are mounted. */
export interface Camera {
  /** Shows the system's prompt if it still may. Resolves with whether access is granted. */
  requestPermission(): Promise<boolean>;
  PhotoView: ComponentType<PhotoViewProps>;
  QrScannerView: ComponentType<QrScannerViewProps>;
  /** Makes a PDF with one page per photo, and returns its URI in the system's cache directory. */
  createPdf(photos: readonly Photo[]): Promise<string>;
}
