import type { PrepareAction } from "./actions/action-context";
import * as assignments from "./actions/assignment-actions";
import * as devices from "./actions/device-actions";
import * as documents from "./actions/document-actions";
import * as gateway from "./actions/gateway-actions";
import * as queue from "./actions/queue-actions";
import * as signatures from "./actions/signature-actions";
import * as tasks from "./actions/task-actions";

/** An action that is rarely on offer has a high weight, so that it takes its chances. */
type WeightedActions = Record<string, [weight: number, prepareAction: PrepareAction]>;

/** What a signed-in user does. The user waits for each result. */
export const USER_ACTIONS: WeightedActions = {
  decide: [18, assignments.decide],
  forward: [6, assignments.forward],
  readAssignment: [4, assignments.readAssignment],
  readNotice: [8, assignments.readNotice],
  startTask: [10, tasks.startTask],
  startSubtask: [6, tasks.startSubtask],
  abortTask: [3, tasks.abortTask],
  createDocument: [6, documents.createDocument],
  editFields: [24, documents.editFields],
  addVersion: [20, documents.addVersion],
  deleteDocument: [3, documents.deleteDocument],
  markDocument: [7, documents.markDocument],
  fetchDocument: [3, documents.fetchDocument],
  clearFileCache: [2, documents.clearFileCache],
  signDocument: [4, signatures.signDocument],
  signAssignment: [10, signatures.signAssignment],
  undo: [10, queue.undo],
  discardUnsentItem: [6, queue.discardUnsentItem],
  discardRefusedItem: [8, queue.discardRefusedItem],
  discardSentItem: [22, queue.discardSentItem],
  retryRefusedItems: [8, queue.retryRefusedItems],
  retryExhaustedItems: [40, queue.retryExhaustedItems],
  resolveConflict: [60, queue.resolveConflict],
  syncRepeatedly: [20, devices.syncRepeatedly],
  signOut: [2, devices.signOut],
};

/** What a user does with or without a session. */
const SESSION_ACTIONS: WeightedActions = { signIn: [40, devices.signIn] };

/** What happens regardless of the user. */
export const ENVIRONMENT_ACTIONS: WeightedActions = {
  receivePush: [10, devices.receivePush],
  advanceTime: [22, devices.advanceTime],
  setClock: [4, devices.setClock],
  disconnect: [6, devices.disconnect],
  reconnect: [14, devices.reconnect],
  killApp: [5, devices.killApp],
  expireSession: [3, gateway.expireSession],
  toggleProviderLicence: [1, gateway.toggleProviderLicence],
  wipeDevice: [1, gateway.wipeDevice],
  rotateEpoch: [2, gateway.rotateEpoch],
  toggleEmployee: [2, gateway.toggleEmployee],
  changeDocumentAccess: [4, gateway.changeDocumentAccess],
};

export const ALL_ACTIONS = { ...USER_ACTIONS, ...SESSION_ACTIONS, ...ENVIRONMENT_ACTIONS };
