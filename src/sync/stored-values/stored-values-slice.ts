import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { clearUserData } from "../session/account-slice";
import { filterKeys, USER_PREFIX } from "../storage-keys";

export const storedValuesSlice = createSlice({
  name: "storedValues",
  initialState: (): Record<string, unknown> => ({}),
  reducers: {
    setValues: (values, { payload }: PayloadAction<Record<string, unknown>>) =>
      void Object.assign(values, payload),
    removeValue(values, { payload: key }: PayloadAction<string>) {
      delete values[key];
    },
  },
  extraReducers: (builder) =>
    void builder.addCase(clearUserData, (values) => {
      for (const key of filterKeys(Object.keys(values), USER_PREFIX)) delete values[key];
    }),
});
