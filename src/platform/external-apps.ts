export type ExternalFile = { uri: string; fileName: string; mime: string };

/** Hands a working copy to another app. Each method resolves when the user returns. */
export interface ExternalApps {
  openFile(file: ExternalFile): Promise<void>;
  shareFile(file: ExternalFile): Promise<void>;
  /** The other app may save to `file.uri`, save a copy elsewhere, or save nothing. */
  editFile(file: ExternalFile): Promise<void>;
}
