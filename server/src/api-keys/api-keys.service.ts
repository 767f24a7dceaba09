import { randomUUID } from "node:crypto";

import { Injectable } from "@nestjs/common";
import { and, desc, eq, getTableColumns, isNull, max } from "drizzle-orm";

import type { Actor } from "../audit/actor.js";
import { AuditService } from "../audit/audit.service.js";
import { createToken, hashToken } from "../auth/tokens.js";
import { Database } from "../database/database.js";
import { ProblemError } from "../problems/problem-error.js";
import { apiKeys, type ApiKeyScope } from "./api-keys.tables.js";

const LAST_USE_RESOLUTION_MS = 60_000;

export type ApiKeySummary = Omit<typeof apiKeys.$inferSelect, "keyHash">;

@Injectable()
export class ApiKeysService {
  constructor(
    private readonly database: Database,
    private readonly auditService: AuditService,
  ) {}

  /** Only the hash is stored, so the returned key cannot be shown again. */
  async createKey(name: string, scope: ApiKeyScope, actor: Actor): Promise<string> {
    const id = randomUUID();
    const key = `paraph_${createToken()}`;
    await this.database.transaction(async (transaction) => {
      await transaction.insert(apiKeys).values({ id, name, scope, keyHash: hashToken(key) });
      await this.auditService.recordEvent(transaction, {
        ...actor,
        action: "apiKey.create",
        targetType: "apiKey",
        targetId: id,
        details: { name, scope },
      });
    });
    return key;
  }

  revokeKey(id: string, actor: Actor): Promise<void> {
    return this.database.transaction(async (transaction) => {
      const { rowCount } = await transaction
        .update(apiKeys)
        .set({ revokedAt: new Date() })
        .where(eq(apiKeys.id, id));
      if (rowCount === 0) throw new ProblemError("not_found", `API key ${id} does not exist`);
      await this.auditService.recordEvent(transaction, {
        ...actor,
        action: "apiKey.revoke",
        targetType: "apiKey",
        targetId: id,
      });
    });
  }

  listKeys(): Promise<ApiKeySummary[]> {
    const { keyHash: _keyHash, ...columns } = getTableColumns(apiKeys);
    return this.database.select(columns).from(apiKeys).orderBy(desc(apiKeys.createdAt));
  }

  async getLastBackendContact(): Promise<Date | null> {
    const [{ lastUsedAt }] = await this.database
      .select({ lastUsedAt: max(apiKeys.lastUsedAt) })
      .from(apiKeys)
      .where(eq(apiKeys.scope, "integration"));
    return lastUsedAt;
  }

  /** An integration key may also read metrics. */
  async authenticateKey(key: string, requiredScope: ApiKeyScope): Promise<Actor> {
    const [row] = await this.database
      .select()
      .from(apiKeys)
      .where(and(eq(apiKeys.keyHash, hashToken(key)), isNull(apiKeys.revokedAt)));
    if (!row || (row.scope !== "integration" && row.scope !== requiredScope)) {
      throw new ProblemError("invalid_api_key", `a valid ${requiredScope} API key is required`);
    }
    if (Date.now() - (row.lastUsedAt?.getTime() ?? 0) > LAST_USE_RESOLUTION_MS) {
      await this.database
        .update(apiKeys)
        .set({ lastUsedAt: new Date() })
        .where(eq(apiKeys.id, row.id));
    }
    return { actorType: "integration", actorId: row.id };
  }
}
