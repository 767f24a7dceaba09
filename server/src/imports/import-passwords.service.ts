import { Injectable } from "@nestjs/common";
import { eq, sql } from "drizzle-orm";

import type { Actor } from "../audit/actor.js";
import { AuditService } from "../audit/audit.service.js";
import { createOneTimePassword, hashOneTimePassword } from "../auth/password-hashing.js";
import { Database } from "../database/database.js";
import type { IssuedPassword } from "../employees/employee-writer.js";
import { imports, type PendingPassword } from "./imports.tables.js";

export function toPendingPassword({ id, oneTimePassword }: IssuedPassword): PendingPassword {
  return { id, hash: hashOneTimePassword(oneTimePassword) };
}

@Injectable()
export class ImportPasswordsService {
  constructor(
    private readonly database: Database,
    private readonly auditService: AuditService,
  ) {}

  /**
   * Returns null from the second call on. The passwords are generated here, so none is ever stored
   * as text. An employee whose password was reset after the import is left out.
   */
  issuePasswords(importId: string, actor: Actor): Promise<IssuedPassword[] | null> {
    return this.database.transaction(async (transaction) => {
      const [row] = await transaction
        .select()
        .from(imports)
        .where(eq(imports.id, importId))
        .for("update");
      if (!row?.pendingPasswords) return null;
      const replacements = row.pendingPasswords.map((pending) => ({
        ...pending,
        oneTimePassword: createOneTimePassword(),
      }));
      const hashes = replacements.map(({ id, hash, oneTimePassword }) => ({
        id,
        hash,
        new_hash: hashOneTimePassword(oneTimePassword),
      }));
      const { rows } = await transaction.execute<{ id: string; login: string; name: string }>(sql`
        update employees set one_time_password_hash = new_hash
        from json_to_recordset(${JSON.stringify(hashes)}) as pending(id text, hash text, new_hash text)
        where employees.id = pending.id and one_time_password_hash = pending.hash
        returning employees.id, login, name`);
      await transaction
        .update(imports)
        .set({ pendingPasswords: null })
        .where(eq(imports.id, importId));
      await this.auditService.recordEvent(transaction, {
        ...actor,
        action: "employee.downloadPasswords",
        targetType: "employee",
        targetId: null,
        details: { count: rows.length },
      });
      const employeesById = new Map(rows.map((employee) => [employee.id, employee]));
      return replacements.flatMap(({ id, oneTimePassword }) => {
        const employee = employeesById.get(id);
        return employee ? { ...employee, oneTimePassword } : [];
      });
    });
  }

  /** After an interrupted download, lets `issuePasswords` replace `passwords` with new ones. */
  async reopenDownload(importId: string, passwords: IssuedPassword[]): Promise<void> {
    await this.database
      .update(imports)
      .set({ pendingPasswords: passwords.map(toPendingPassword) })
      .where(eq(imports.id, importId));
  }
}
