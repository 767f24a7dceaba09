import { Injectable } from "@nestjs/common";
import { count, desc, eq } from "drizzle-orm";

import { type CertificateRow, certificates } from "../../certificates/certificates.tables.js";
import { Database } from "../../database/database.js";
import { employees } from "../../employees/employees.tables.js";
import { ProblemError } from "../../problems/problem-error.js";
import { type ListRequest, matchWords, type RowPage } from "../http/paging.js";

const { thumbprint, owner, issuer, validFrom, validTo, location, revokedAt, employeeId } =
  certificates;
const COLUMNS = { thumbprint, owner, issuer, validFrom, validTo, location, revokedAt, employeeId };
const IS_OWNER = eq(employees.id, employeeId);

export type CertificateSummary = Pick<CertificateRow, keyof typeof COLUMNS>;

@Injectable()
export class CertificateLookupService {
  constructor(private readonly database: Database) {}

  async listCertificates({
    query,
    offset,
    limit,
  }: ListRequest): Promise<RowPage<CertificateSummary>> {
    const condition = matchWords(query, [owner, employees.name, employees.login, thumbprint]);
    const [rows, [{ totalCount }]] = await Promise.all([
      this.database
        .select(COLUMNS)
        .from(certificates)
        .innerJoin(employees, IS_OWNER)
        .where(condition)
        .orderBy(desc(certificates.createdAt), thumbprint)
        .offset(offset)
        .limit(limit),
      this.database
        .select({ totalCount: count() })
        .from(certificates)
        .innerJoin(employees, IS_OWNER)
        .where(condition),
    ]);
    return { rows, totalCount };
  }

  async getCertificate(id: string): Promise<CertificateSummary> {
    const [certificate] = await this.database
      .select(COLUMNS)
      .from(certificates)
      .where(eq(thumbprint, id));
    if (!certificate) throw new ProblemError("not_found", `certificate ${id} does not exist`);
    return certificate;
  }
}
