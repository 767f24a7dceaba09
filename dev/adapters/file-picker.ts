import type { FilePicker } from "@/platform/file-picker";

export const browserFilePicker: FilePicker = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement("input"), { type: "file" });
      input.addEventListener("cancel", () => resolve(null));
      input.addEventListener("change", () => {
        const file = input.files?.[0];
        if (!file) return resolve(null);
        resolve({ uri: URL.createObjectURL(file), fileName: file.name, sizeBytes: file.size });
      });
      input.click();
    }),
};
