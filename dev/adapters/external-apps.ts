import type { ExternalApps, ExternalFile } from "@/platform/external-apps";

async function saveToDownloads({ uri, fileName }: ExternalFile): Promise<void> {
  Object.assign(document.createElement("a"), { href: uri, download: fileName }).click();
}

/** Behaves like an editor that saves only a copy: the result returns by "Import edited file". */
export const browserExternalApps: ExternalApps = {
  openFile: saveToDownloads,
  shareFile: saveToDownloads,
  editFile: saveToDownloads,
};
