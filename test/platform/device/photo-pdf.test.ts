import { ImageManipulator } from "expo-image-manipulator";
import { printToFileAsync } from "expo-print";

import { createPhotoPdf } from "@/platform/device/photo-pdf";

const mockResize = jest.fn();

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate: jest.fn((uri: string) => ({
      resize: mockResize,
      release: jest.fn(),
      renderAsync: async () => ({
        saveAsync: async () => ({ base64: `bytes-of-${uri}` }),
        release: jest.fn(),
      }),
    })),
  },
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: "file:///scan.pdf", numberOfPages: 2 });
});

it("prints the photos inline and in order", async () => {
  const photos = ["first", "second"].map((uri) => ({ uri, width: 900, height: 1200 }));

  expect(await createPhotoPdf(photos)).toBe("file:///scan.pdf");

  const html = jest.mocked(printToFileAsync).mock.lastCall?.[0]?.html;
  expect(html?.match(/data:[^"]+/g)).toEqual([
    "data:image/jpeg;base64,bytes-of-first",
    "data:image/jpeg;base64,bytes-of-second",
  ]);
});

it("scales down only a photo whose longer side exceeds 2000 pixels", async () => {
  await createPhotoPdf([
    { uri: "large", width: 3000, height: 4000 },
    { uri: "small", width: 900, height: 1200 },
  ]);

  expect(ImageManipulator.manipulate).toHaveBeenCalledTimes(2);
  expect(mockResize.mock.calls).toEqual([[{ width: 1500 }]]);
});
