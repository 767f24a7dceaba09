import { File } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import mime from "mime";
import { Platform } from "react-native";

import type { ExternalApps, ExternalFile } from "../external-apps";

const FLAG_GRANT_READ_URI_PERMISSION = 1;
const FLAG_GRANT_WRITE_URI_PERMISSION = 2;

/** Android chooses an app by this type, and back ends often report application/octet-stream. */
function getMimeType(file: ExternalFile): string {
  return mime.getType(file.fileName) ?? file.mime;
}

function shareFile(file: ExternalFile): Promise<void> {
  return shareAsync(file.uri, { mimeType: getMimeType(file), dialogTitle: file.fileName });
}

async function launchApp(file: ExternalFile, action: string, flags: number): Promise<void> {
  if (Platform.OS !== "android") return shareFile(file);
  const data = new File(file.uri).contentUri;
  // The intent rejects when no installed app handles it; the share sheet always opens.
  await startActivityAsync(action, { data, type: getMimeType(file), flags }).catch(() =>
    shareFile(file),
  );
}

export const deviceExternalApps: ExternalApps = {
  openFile: (file) => launchApp(file, "android.intent.action.VIEW", FLAG_GRANT_READ_URI_PERMISSION),
  shareFile,
  editFile: (file) =>
    launchApp(
      file,
      "android.intent.action.EDIT",
      FLAG_GRANT_READ_URI_PERMISSION | FLAG_GRANT_WRITE_URI_PERMISSION,
    ),
};
