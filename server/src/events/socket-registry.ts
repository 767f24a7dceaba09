import { Injectable } from "@nestjs/common";
import type { WebSocket } from "ws";

import { SHARED_FEED_ID } from "../feed/feed.tables.js";
import { SessionsService } from "../sessions/sessions.service.js";
import type { PushMessage } from "./events.schemas.js";

export const SESSION_ENDED_CLOSE_CODE = 4401;

interface Subscriber {
  socket: WebSocket;
  tokenHash: string;
  isAwaitingPong: boolean;
  lastPushAtMs: number;
}

/** This instance's authenticated sockets, by the feeds that they follow. */
@Injectable()
export class SocketRegistry {
  private readonly subscribersByFeedId = new Map<string, Set<Subscriber>>();

  constructor(private readonly sessionsService: SessionsService) {}

  addSocket(socket: WebSocket, employeeId: string, tokenHash: string): void {
    const subscriber = { socket, tokenHash, isAwaitingPong: false, lastPushAtMs: Date.now() };
    socket.on("pong", () => {
      subscriber.isAwaitingPong = false;
    });
    for (const feedId of [SHARED_FEED_ID, employeeId]) {
      const subscribers = this.subscribersByFeedId.get(feedId) ?? new Set();
      this.subscribersByFeedId.set(feedId, subscribers.add(subscriber));
      socket.once("close", () => {
        subscribers.delete(subscriber);
        if (subscribers.size === 0) this.subscribersByFeedId.delete(feedId);
      });
    }
  }

  countSockets(): number {
    return this.subscribersByFeedId.get(SHARED_FEED_ID)?.size ?? 0;
  }

  listFeedIds(): string[] {
    return [...this.subscribersByFeedId.keys()];
  }

  /** Skips the sockets whose last push is later than `changedAtMs`, if that is given. */
  sendMessage(feedId: string, message: PushMessage, changedAtMs = Infinity): void {
    const text = JSON.stringify(message);
    for (const subscriber of this.listSubscribers(feedId)) {
      if (subscriber.lastPushAtMs > changedAtMs) continue;
      subscriber.socket.send(text);
      subscriber.lastPushAtMs = Date.now();
    }
  }

  /** Drops each socket that did not answer the previous ping. */
  pingSockets(): void {
    for (const subscriber of this.listSubscribers(SHARED_FEED_ID)) {
      if (subscriber.isAwaitingPong) subscriber.socket.terminate();
      else subscriber.socket.ping();
      subscriber.isAwaitingPong = true;
    }
  }

  async closeEndedSessions(feedId: string): Promise<void> {
    const subscribers = this.listSubscribers(feedId);
    if (subscribers.length === 0) return;
    const liveHashes = await this.sessionsService.filterLiveTokenHashes(
      subscribers.map(({ tokenHash }) => tokenHash),
    );
    for (const { socket, tokenHash } of subscribers) {
      if (!liveHashes.has(tokenHash)) socket.close(SESSION_ENDED_CLOSE_CODE, "session_expired");
    }
  }

  private listSubscribers(feedId: string): Subscriber[] {
    return [...(this.subscribersByFeedId.get(feedId) ?? [])];
  }
}
