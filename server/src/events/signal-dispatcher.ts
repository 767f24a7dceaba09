import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from "@nestjs/common";
import { Interval } from "@nestjs/schedule";

import { Configuration } from "../config/configuration.js";
import { Database } from "../database/database.js";
import { selectLastChanges } from "../feed/feed-heads.js";
import type { FeedSignal } from "../feed/feed-signals.js";
import { SHARED_FEED_ID } from "../feed/feed.tables.js";
import { SignalListener } from "./signal-listener.js";
import { SocketRegistry } from "./socket-registry.js";

/** Under the 60-second idle timeout of common proxies. */
const HEARTBEAT_INTERVAL_MS = 25_000;

/** Turns the signals of committed transactions, from any instance, into socket messages. */
@Injectable()
export class SignalDispatcher implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(SignalDispatcher.name);
  private readonly listener: SignalListener;

  constructor(
    { settings }: Configuration,
    private readonly database: Database,
    private readonly sockets: SocketRegistry,
  ) {
    this.listener = new SignalListener(settings.DATABASE_URL, {
      onSignal: (signal) => this.dispatchSignal(signal),
      onConnect: () => sockets.sendMessage(SHARED_FEED_ID, { type: "change" }),
    });
  }

  onModuleInit(): Promise<void> {
    return this.listener.connect();
  }

  onModuleDestroy(): Promise<void> {
    return this.listener.close();
  }

  /** The session check covers idle expiry and signals that were lost. */
  @Interval(HEARTBEAT_INTERVAL_MS)
  runHeartbeat(): void {
    this.listener.checkConnection();
    this.sockets.pingSockets();
    this.checkSessions(SHARED_FEED_ID);
    this.sendMissedPushes().catch((error: unknown) => {
      this.logger.warn({ err: error }, "feed check failed; the next heartbeat repeats it");
    });
  }

  /** An instance that stops between a commit and its NOTIFY sends no signal. */
  private async sendMissedPushes(): Promise<void> {
    const lastChanges = await selectLastChanges(this.database, this.sockets.listFeedIds());
    for (const { feedId, changedAt } of lastChanges) {
      this.sockets.sendMessage(feedId, { type: "change" }, changedAt.getTime());
    }
  }

  private dispatchSignal({ feedId, message }: FeedSignal): void {
    if (message.type === "checkSessions") this.checkSessions(feedId);
    else this.sockets.sendMessage(feedId, message);
  }

  private checkSessions(feedId: string): void {
    this.sockets.closeEndedSessions(feedId).catch((error: unknown) => {
      this.logger.warn({ err: error }, "session check failed; the next heartbeat repeats it");
    });
  }
}
