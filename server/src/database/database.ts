import { NodePgDatabase } from "drizzle-orm/node-postgres";

/** The injection token and type of the Drizzle instance. */
export abstract class Database extends NodePgDatabase {}

export type Transaction = Parameters<Parameters<Database["transaction"]>[0]>[0];

export type Executor = Database | Transaction;
