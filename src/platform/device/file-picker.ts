import { getDocumentAsync } from "expo-document-picker";

import type { FilePicker } from "../file-picker";

export const deviceFilePicker: FilePicker = {
  async pickFile() {
    // The app moves the picked file, so it must receive a copy and never the user's original.
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    return asset ? { uri: asset.uri, fileName: asset.name, sizeBytes: asset.size ?? null } : null;
  },
};
