import type { Receipt } from "@/api/generated/types.gen";
import type { OutboxAction, OutboxItem } from "@/sync/outbox/outbox-item";

import type { Device } from "../runtime/device";

export type ShownDocument = {
  id: string;
  name: string;
  fields: Record<string, string>;
  versionIds: string[];
};

/** One action of a user, identified by its unique `action.title`. */
export type ActionRecord = {
  device: Device;
  employeeId: string;
  action: OutboxAction;
  /** What the screen showed when the user approved or signed. */
  shownDocuments: ShownDocument[];
  /**
   * What the user was told.
   * `unacknowledged`: nothing, or it was dropped by a sign-out, so it may or may not take effect.
   * `acknowledged`: it is saved. `cancelling`: its removal has started and has no result yet.
   * `cancelled`: it is removed or was never saved, so it must never take effect.
   */
  state: "unacknowledged" | "acknowledged" | "cancelling" | "cancelled";
  /** The gateway's answers, whether or not they reached the device. */
  receipt: Receipt | null;
  refusalCount: number;
};

export class ActionLog {
  private readonly recordsByTitle = new Map<string, ActionRecord>();
  private readonly recordsByItemId = new Map<string, ActionRecord>();

  addRecord(device: Device, action: OutboxAction, shownDocuments: ShownDocument[] = []) {
    const record: ActionRecord = {
      device,
      employeeId: device.getState().account!.id,
      action,
      shownDocuments,
      state: "unacknowledged",
      receipt: null,
      refusalCount: 0,
    };
    this.recordsByTitle.set(action.title, record);
    return record;
  }

  /** Learns the items' ids, also of those that were stored just before a kill. */
  observeItems(items: readonly OutboxItem[]) {
    for (const item of items)
      this.recordsByItemId.set(item.renewedKey ?? item.id, this.getRecord(item));
  }

  getRecord({ title }: OutboxItem) {
    return this.recordsByTitle.get(title)!;
  }

  findRecordByItemId(itemId: string) {
    return this.recordsByItemId.get(itemId);
  }

  listRecords(device: Device) {
    return [...this.recordsByTitle.values()].filter((record) => record.device === device);
  }
}
