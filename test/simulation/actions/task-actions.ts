import type { RootState } from "@/sync/store";
import { selectTasks } from "@/sync/views/row-selectors";

import { EMPLOYEE_IDS } from "../setup/organisation";
import {
  type ActionContext,
  listDocuments,
  type PrepareAction,
  submitActions,
} from "./action-context";

function listOpenTasks(state: RootState) {
  return [...selectTasks(state).values()]
    .filter((task) => task.state === "queued" || task.state === "inProgress")
    .sort((first, second) => first.id.localeCompare(second.id));
}

function prepareStart(context: ActionContext, parentTaskId: string | null) {
  const { history, state, chooseOne } = context;
  const kind = chooseOne(["simple", "review", "approval", "approval", "sign", "sign"] as const)!;
  const documentIds = listDocuments(state).map(({ id }) => id);
  const attachedIds = new Set([chooseOne(documentIds), chooseOne([undefined, ...documentIds])]);
  const attachmentRefs = [...attachedIds].flatMap((refId) =>
    refId ? [{ kind: "document" as const, refId }] : [],
  );
  if (kind === "sign" && attachmentRefs.length === 0) return undefined;
  const entityId = history.createId();
  const payload = {
    parentTaskId,
    subject: entityId,
    body: "",
    kind,
    routing: chooseOne(["parallel", "sequential"] as const)!,
    performerIds: [...new Set([chooseOne(EMPLOYEE_IDS)!, chooseOne(EMPLOYEE_IDS)!])],
    deadline: null,
    attachmentRefs,
  };
  return () => submitActions(context, [{ entity: "task", op: "create", entityId, payload }]);
}

export const startTask: PrepareAction = (context) => prepareStart(context, null);

export const startSubtask: PrepareAction = (context) => {
  const parent = context.chooseOne(listOpenTasks(context.state));
  return parent && prepareStart(context, parent.id);
};

export const abortTask: PrepareAction = (context) => {
  const { state, chooseOne } = context;
  const ownTasks = listOpenTasks(state).filter(({ authorId }) => authorId === state.account!.id);
  const entityId = chooseOne(ownTasks)?.id;
  if (!entityId) return undefined;
  const payload = { state: "aborted" } as const;
  return () => submitActions(context, [{ entity: "task", op: "update", entityId, payload }]);
};
