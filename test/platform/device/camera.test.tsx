import { render, screen } from "@testing-library/react-native";
import { PermissionStatus } from "expo";
import { Camera, CameraView } from "expo-camera";

import { deviceCamera } from "@/platform/device/camera";

jest.mock("@/platform/device/photo-pdf", () => ({}));
jest.mock("expo-camera", () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: () => null,
}));

it("reports a denied permission as false", async () => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({
    status: PermissionStatus.DENIED,
    granted: false,
    canAskAgain: false,
    expires: "never",
  });

  expect(await deviceCamera.requestPermission()).toBe(false);
});

it("passes on the text of a scanned code", () => {
  const onScan = jest.fn();
  render(<deviceCamera.QrScannerView onScan={onScan} onError={jest.fn()} />);

  screen.UNSAFE_getByType(CameraView).props.onBarcodeScanned({ type: "qr", data: "paraph://x" });

  expect(onScan).toHaveBeenCalledWith("paraph://x");
});
