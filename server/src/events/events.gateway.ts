import { Logger } from "@nestjs/common";
import { WebSocketGateway, type OnGatewayConnection } from "@nestjs/websockets";
import type { RawData, WebSocket } from "ws";

import { hashToken } from "../auth/tokens.js";
import { toProblemError } from "../problems/problem-mapping.js";
import { SessionsService } from "../sessions/sessions.service.js";
import { authenticateMessageSchema, type PushMessage } from "./events.schemas.js";
import { SESSION_ENDED_CLOSE_CODE, SocketRegistry } from "./socket-registry.js";

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const POLICY_VIOLATION_CLOSE_CODE = 1008;
const TRY_AGAIN_CLOSE_CODE = 1013;
const READY_MESSAGE: PushMessage = { type: "ready" };

function parseToken(data: RawData): string | undefined {
  if (!Buffer.isBuffer(data)) return undefined;
  try {
    return authenticateMessageSchema.safeParse(JSON.parse(data.toString())).data?.token;
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}

/** The token comes in the first message, because URLs end up in proxy logs. */
@WebSocketGateway({ path: "/events", maxPayload: 4096 })
export class EventsGateway implements OnGatewayConnection<WebSocket> {
  private readonly logger = new Logger(EventsGateway.name);

  constructor(
    private readonly sessionsService: SessionsService,
    private readonly sockets: SocketRegistry,
  ) {}

  handleConnection(socket: WebSocket): void {
    const refuseSocket = (): void =>
      socket.close(POLICY_VIOLATION_CLOSE_CODE, "expected an authenticate message");
    const timer = setTimeout(refuseSocket, AUTHENTICATION_TIMEOUT_MS);
    socket.once("close", () => clearTimeout(timer));
    socket.once("message", (data) => {
      clearTimeout(timer);
      const token = parseToken(data);
      if (token === undefined) refuseSocket();
      else void this.authenticateSocket(socket, token);
    });
  }

  private async authenticateSocket(socket: WebSocket, token: string): Promise<void> {
    try {
      const { employeeId } = await this.sessionsService.authenticateToken(token);
      if (socket.readyState !== socket.OPEN) return;
      this.sockets.addSocket(socket, employeeId, hashToken(token));
      socket.send(JSON.stringify(READY_MESSAGE));
    } catch (error) {
      const { status, code } = toProblemError(error);
      if (status !== 401) this.logger.error({ err: error }, "socket authentication failed");
      socket.close(status === 401 ? SESSION_ENDED_CLOSE_CODE : TRY_AGAIN_CLOSE_CODE, code);
    }
  }
}
