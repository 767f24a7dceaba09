export type TransferRequest = {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress?: (transferredBytes: number) => void;
};

export type UploadResponse = { status: number; body: string };

export type ByteRange = { offset: number; length: number };

export type FileEntry = { name: string; sizeBytes: number };

export class DiskFullError extends Error {
  constructor(requiredBytes: number, options?: ErrorOptions) {
    super(`The device has no space for requiredBytes ${requiredBytes}`, options);
    this.name = "DiskFullError";
  }
}

/**
 * The app's private files. A `path` is relative, because iOS moves the data directory.
 * Every write creates missing directories and rejects with `DiskFullError` when space runs out.
 */
export interface FileStorage {
  hasFile(path: string): Promise<boolean>;
  /** Returns `null` for an absent file. */
  getFileSize(path: string): Promise<number | null>;
  /** Lists the files directly in `directoryPath`; an absent directory has none. */
  listFiles(directoryPath: string): Promise<FileEntry[]>;
  /** A URI for the system's image and sharing APIs. It is valid for this launch only. */
  getFileUri(path: string): Promise<string>;
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array<ArrayBuffer>>;
  /** Returns the SHA-256 of the file in lower-case hex. */
  hashFile(path: string): Promise<string>;
  /** Never leaves a partly written file at `path`. A crash may lose a file that it replaces. */
  writeBytes(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Takes over a picker's or camera's file, which the system may delete at any time. */
  importFile(sourceUri: string, targetPath: string): Promise<void>;
  /** Sends the file as a PUT body. Resolves on any HTTP status; rejects when none arrives. */
  uploadFile(path: string, request: TransferRequest): Promise<UploadResponse>;
  /** Does nothing for an absent file. */
  removeFile(path: string): Promise<void>;
  /** Removes the directory with its contents. Does nothing for an absent one. */
  removeDirectory(directoryPath: string): Promise<void>;
  removeAllFiles(): Promise<void>;
}
