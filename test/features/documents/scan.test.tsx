import { fireEvent, screen, within } from "@testing-library/react-native";

import { renderApp } from "../../support/render-app";
import { pressButton } from "../../support/screen-actions";
import { TYPE_ROWS } from "./document-fixture";

async function takePhotos(photoCount: number) {
  const { adapters } = await renderApp({ rows: TYPE_ROWS, path: "/document/new" });
  const { camera, files } = adapters;
  const photos = Array.from({ length: photoCount }, (_, index) => ({
    uri: files.addSystemCacheFile("photo.jpg", Buffer.from([index])),
    width: 3000,
    height: 4000,
  }));
  camera.createPdf.mockResolvedValue(files.addSystemCacheFile("print.pdf", Buffer.from("%PDF")));
  await pressButton("Scan");
  await screen.findByRole("button", { name: "Take photo", disabled: false });
  for (const [index, photo] of photos.entries()) {
    camera.takePhoto.mockResolvedValueOnce(photo);
    await pressButton("Take photo");
    await screen.findByRole("button", { name: `Remove page ${index + 1}` });
  }
  return { camera, photos };
}

it("keeps a single photo as a JPEG", async () => {
  await takePhotos(1);

  await pressButton("Done");

  expect(await screen.findByText(/^Scan .*\.jpg$/)).toBeOnTheScreen();
});

it("makes one PDF of the photos that were not removed", async () => {
  const { camera, photos } = await takePhotos(3);

  await pressButton("Remove page 2");
  await pressButton("Done");

  expect(await screen.findByText(/^Scan .*\.pdf$/)).toBeOnTheScreen();
  expect(camera.createPdf).toHaveBeenCalledWith([photos[0], photos[2]]);
});

it("keeps the earlier photos when the camera fails", async () => {
  const { camera } = await takePhotos(2);
  camera.takePhoto.mockRejectedValue(new Error("Capture failed"));

  await pressButton("Take photo");

  expect(await screen.findByText(/The camera did not respond/)).toBeOnTheScreen();
  expect(screen.getByText("2 pages")).toBeOnTheScreen();
});

it("asks before closing discards the photos", async () => {
  await takePhotos(1);

  fireEvent.press(within(screen.getByLabelText("1 page")).getByRole("button", { name: "Close" }));

  expect(await screen.findByText("Discard the photos?")).toBeOnTheScreen();
});

it("falls back to picking a file when camera access is denied", async () => {
  const { adapters } = await renderApp({ rows: TYPE_ROWS, path: "/document/new" });
  adapters.camera.requestPermission.mockResolvedValue(false);

  await pressButton("Scan");

  expect(await screen.findByText(/no access to the camera/)).toBeOnTheScreen();
  expect(adapters.filePicker.pickFile).toHaveBeenCalledTimes(1);
});
