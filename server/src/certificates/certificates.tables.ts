import { index, pgTable, text } from "drizzle-orm/pg-core";

import { idColumn, timestampColumn } from "../database/columns.js";
import { employees } from "../employees/employees.tables.js";

const certificateColumns = {
  /** SHA-256 of the certificate's DER, in lower-case hex. */
  thumbprint: idColumn().primaryKey(),
  owner: text().notNull(),
  issuer: text().notNull(),
  validFrom: timestampColumn().notNull(),
  validTo: timestampColumn().notNull(),
  certificateBase64: text().notNull(),
  chainBase64: text().array().notNull(),
  /** Null when the gateway does not hold the private key. */
  encryptedKeyBase64: text(),
  createdAt: timestampColumn().notNull().defaultNow(),
};

/** Every row is a trust anchor. The newest one with a key issues certificates. */
export const certificateAuthorities = pgTable("certificate_authorities", certificateColumns);

export const certificates = pgTable(
  "certificates",
  {
    ...certificateColumns,
    employeeId: idColumn()
      .notNull()
      .references(() => employees.id),
    location: text({ enum: ["server", "device"] }).notNull(),
    /** Null for a server certificate and for one whose key is in a vendor's provider. */
    deviceId: idColumn(),
    revokedAt: timestampColumn(),
  },
  (table) => [index().on(table.employeeId), index().on(table.deviceId)],
);

export type StoredCertificate = Omit<typeof certificateAuthorities.$inferSelect, "createdAt">;
export type CertificateRow = typeof certificates.$inferSelect;
