import { CameraView, Camera as ExpoCamera } from "expo-camera";
import { type ReactElement, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

import type { Camera, PhotoViewProps, QrScannerViewProps } from "../camera";
import { createPhotoPdf } from "./photo-pdf";

const PHOTO_QUALITY = 0.8;

function PhotoView({ ref, onReady, onError }: PhotoViewProps): ReactElement {
  const cameraView = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraView.current?.takePictureAsync({ quality: PHOTO_QUALITY });
      if (!picture) throw new Error("takePhoto requires a mounted CameraView");
      return { uri: picture.uri, width: picture.width, height: picture.height };
    },
  }));
  return (
    <CameraView
      ref={cameraView}
      facing="back"
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
      style={styles.view}
    />
  );
}

function QrScannerView({ onScan, onError }: QrScannerViewProps): ReactElement {
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={({ message }) => onError(new Error(message))}
      style={styles.view}
    />
  );
}

export const deviceCamera: Camera = {
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  PhotoView,
  QrScannerView,
  createPdf: createPhotoPdf,
};

const styles = StyleSheet.create({ view: { flex: 1 } });
