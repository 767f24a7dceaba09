import { Logger } from "@nestjs/common";
import pg from "pg";

import { createConnectionOptions } from "../database/connection.js";
import { decodeSignals, SIGNAL_CHANNEL, type FeedSignal } from "../feed/feed-signals.js";

const RECONNECT_DELAY_MS = 1000;
const QUERY_TIMEOUT_MS = 10_000;

interface SignalHandlers {
  onSignal: (signal: FeedSignal) => void;
  /** Signals sent while there was no connection are lost. */
  onConnect: () => void;
}

/** A dedicated LISTEN connection that comes back after any failure. */
export class SignalListener {
  private readonly logger = new Logger(SignalListener.name);
  private client?: pg.Client;
  private reconnectTimer?: NodeJS.Timeout;

  constructor(
    private readonly databaseUrl: string,
    private readonly handlers: SignalHandlers,
  ) {}

  async connect(): Promise<void> {
    const client = new pg.Client({
      ...createConnectionOptions(this.databaseUrl),
      query_timeout: QUERY_TIMEOUT_MS,
    });
    this.client = client;
    client.on("error", (error) => this.scheduleReconnect(client, error));
    client.on("notification", ({ payload }) => this.dispatchSignals(payload ?? ""));
    try {
      await client.connect();
      await client.query(`listen ${SIGNAL_CHANNEL}`);
      this.handlers.onConnect();
    } catch (error) {
      this.scheduleReconnect(client, error);
    }
  }

  /** A connection that the network dropped reports nothing until it is used. */
  checkConnection(): void {
    const { client } = this;
    client?.query("select 1").catch((error: unknown) => this.scheduleReconnect(client, error));
  }

  async close(): Promise<void> {
    const { client } = this;
    this.client = undefined;
    clearTimeout(this.reconnectTimer);
    await client?.end();
  }

  private scheduleReconnect(failedClient: pg.Client, error: unknown): void {
    if (failedClient !== this.client) return;
    this.logger.warn({ err: error }, "LISTEN connection failed; reconnecting");
    this.client = undefined;
    void failedClient.end();
    this.reconnectTimer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
  }

  private dispatchSignals(payload: string): void {
    try {
      for (const signal of decodeSignals(payload)) this.handlers.onSignal(signal);
    } catch (error) {
      this.logger.error({ err: error }, "failed to dispatch a NOTIFY payload");
    }
  }
}
