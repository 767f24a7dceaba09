/** `uri` points into the system's cache directory: import the file before relying on it. */
export type PickedFile = { uri: string; fileName: string; sizeBytes: number | null };

export interface FilePicker {
  /** Resolves with `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
