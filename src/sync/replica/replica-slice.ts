import { createAction, type UnknownAction } from "@reduxjs/toolkit";

import { clearUserData } from "../session/account-slice";
import { EMPTY_TABLES, type ReplicaTables } from "./replica-tables";

export const setReplicaTables = createAction<ReplicaTables>("replica/setReplicaTables");

/** A plain reducer, because `createSlice` would deep-freeze every row of every page. */
export function reduceReplica(
  tables: ReplicaTables = EMPTY_TABLES,
  action: UnknownAction,
): ReplicaTables {
  if (setReplicaTables.match(action)) return action.payload;
  return clearUserData.match(action) ? EMPTY_TABLES : tables;
}
