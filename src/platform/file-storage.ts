export type TransferRequest = {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress?: (transferredBytes: number) => void;
};

export type UploadResponse = { status: number; body: string };

/** The app's private files. A `path` is relative, because iOS moves the data directory. */
export interface FileStorage {
  hasFile(path: string): Promise<boolean>;
  /** Sends the file as a PUT body. Resolves on any HTTP status; rejects when none arrives. */
  uploadFile(path: string, request: TransferRequest): Promise<UploadResponse>;
  removeAllFiles(): Promise<void>;
}
