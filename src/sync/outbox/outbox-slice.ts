import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";

import { clearUserData } from "../session/account-slice";
import type { OutboxItem } from "./outbox-item";

/** The items in `createdAt` order. The reducers read `original` to avoid a proxy for each item. */
export const outboxSlice = createSlice({
  name: "outbox",
  initialState: (): OutboxItem[] => [],
  reducers: {
    upsertItems(items, { payload }: PayloadAction<readonly OutboxItem[]>) {
      const ids = new Set(payload.map(({ id }) => id));
      const otherItems = (original(items) ?? []).filter(({ id }) => !ids.has(id));
      return [...otherItems, ...payload].sort((first, second) =>
        first.createdAt < second.createdAt ? -1 : 1,
      );
    },
    removeItems(items, { payload }: PayloadAction<readonly string[]>) {
      const ids = new Set(payload);
      return (original(items) ?? []).filter(({ id }) => !ids.has(id));
    },
  },
  extraReducers: (builder) => void builder.addCase(clearUserData, () => []),
});

export function selectOutboxItems(state: { outbox: OutboxItem[] }): readonly OutboxItem[] {
  return state.outbox;
}
