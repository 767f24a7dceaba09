import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { clearUserData } from "../session/account-slice";

/** `interrupted` resumes by itself after the next pull; the others need the user. */
export type DownloadFailure = "interrupted" | "unavailable" | "diskFull" | "hashMismatch";

export type Download = { receivedBytes: number; failure: DownloadFailure | null };

type FilesState = {
  /** The verified files in the content directory, which is the source of truth. */
  sizesByHash: Record<string, number>;
  downloadsByHash: Record<string, Download>;
};

const INITIAL_STATE: FilesState = { sizesByHash: {}, downloadsByHash: {} };

export const filesSlice = createSlice({
  name: "files",
  initialState: INITIAL_STATE,
  reducers: {
    addFiles(state, { payload }: PayloadAction<Record<string, number>>) {
      Object.assign(state.sizesByHash, payload);
      for (const hash of Object.keys(payload)) delete state.downloadsByHash[hash];
    },
    removeFiles(state, { payload: hashes }: PayloadAction<string[]>) {
      for (const hash of hashes) delete state.sizesByHash[hash];
    },
    setDownload(state, { payload }: PayloadAction<Download & { hash: string }>) {
      const { hash, ...download } = payload;
      state.downloadsByHash[hash] = download;
    },
    removeDownload(state, { payload: hash }: PayloadAction<string>) {
      delete state.downloadsByHash[hash];
    },
  },
  extraReducers: (builder) => void builder.addCase(clearUserData, () => INITIAL_STATE),
});

export function selectFileSizes(state: { files: FilesState }): Readonly<Record<string, number>> {
  return state.files.sizesByHash;
}

export function selectIsFileStored(state: { files: FilesState }, hashSha256: string): boolean {
  return hashSha256 in state.files.sizesByHash;
}
