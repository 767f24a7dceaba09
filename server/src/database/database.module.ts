import { Global, Logger, Module, type OnApplicationShutdown } from "@nestjs/common";
import { Pool } from "pg";

import { Configuration } from "../config/configuration.js";
import { createConnectionOptions } from "./connection.js";
import { Database } from "./database.js";
import { createPooledDatabase } from "./pooled-database.js";

function createPool({ settings }: Configuration): Pool {
  const logger = new Logger("Database");
  const logConnectionError = (error: Error): void => {
    logger.warn(`PostgreSQL connection lost: ${error.message}`);
  };
  const pool = new Pool({
    ...createConnectionOptions(settings.DATABASE_URL),
    max: settings.DATABASE_POOL_SIZE,
  });
  // Without listeners a lost connection ends the process. The pool reports only idle clients.
  pool.on("error", logConnectionError);
  pool.on("acquire", (client) => client.on("error", logConnectionError));
  pool.on("release", (_error, client) => client.off("error", logConnectionError));
  return pool;
}

@Global()
@Module({
  providers: [
    { provide: Pool, useFactory: createPool, inject: [Configuration] },
    { provide: Database, useFactory: createPooledDatabase, inject: [Pool] },
  ],
  exports: [Database, Pool],
})
export class DatabaseModule implements OnApplicationShutdown {
  constructor(private readonly pool: Pool) {}

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
