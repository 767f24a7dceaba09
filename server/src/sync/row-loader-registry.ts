import { Injectable } from "@nestjs/common";

import type { Executor } from "../database/database.js";
import type { SyncEntity, SyncRow } from "./sync.schemas.js";

/**
 * Returns those of `ids` that the employee may read; the others go out as deletions.
 * During a full download `retentionStart` is set, and finished work older than it is left out.
 */
export type RowLoader<Entity extends SyncEntity> = (
  executor: Executor,
  employeeId: string,
  ids: string[],
  retentionStart: Date | null,
) => Promise<SyncRow<Entity>[]>;

@Injectable()
export class RowLoaderRegistry {
  private readonly loaders = new Map<SyncEntity, RowLoader<SyncEntity>>();

  registerLoader<Entity extends SyncEntity>(entity: Entity, loadRows: RowLoader<Entity>): void {
    this.loaders.set(entity, loadRows);
  }

  getLoader(entity: SyncEntity): RowLoader<SyncEntity> {
    const loadRows = this.loaders.get(entity);
    if (!loadRows) throw new Error(`no row loader is registered for entity ${entity}`);
    return loadRows;
  }
}
