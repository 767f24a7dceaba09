import {
  createServer,
  type IncomingMessage,
  request as sendRequest,
  type ServerResponse,
} from "node:http";
import { connect } from "node:net";
import { type Duplex, pipeline } from "node:stream";

import { closeServer, listenOnPort } from "../../dev/processes/ports";

export type Fault =
  /** The request never reaches the gateway. */
  | "offline"
  /** The gateway applies the request, and its answer is lost. */
  | "dropResponse"
  /** A load balancer answers 503. */
  | "unavailable"
  /** A captive portal answers 200 with a web page. */
  | "htmlPage";

/** `route` matches text such as "POST /outbox"; `count` limits the number of affected requests. */
type FaultScope = { route?: RegExp; count?: number };

export type FaultProxy = Awaited<ReturnType<typeof startFaultProxy>>;

/** Forwards HTTP and WebSocket traffic from a loopback port, optionally below `pathPrefix`. */
export async function startFaultProxy(gatewayUrl: string, { pathPrefix = "" } = {}) {
  const { hostname, port } = new URL(gatewayUrl);
  const requestLog: string[] = [];
  const tunnels = new Set<Duplex>();
  let rule: { fault: Fault; route: RegExp; count: number } | null = null;

  function takeFault(route: string): Fault | null {
    requestLog.push(route);
    if (rule === null || rule.count === 0 || !rule.route.test(route)) return null;
    rule.count -= 1;
    return rule.fault;
  }

  function forwardRequest(request: IncomingMessage, response: ServerResponse) {
    const { method, headers, url = "" } = request;
    if (!url.startsWith(`${pathPrefix}/`)) return response.writeHead(404).end();
    const path = url.slice(pathPrefix.length);
    const fault = takeFault(`${method} ${path}`);
    if (fault === "offline") return response.destroy();
    if (fault === "unavailable") return response.writeHead(503).end("Service Unavailable");
    if (fault === "htmlPage") {
      return response.writeHead(200, { "Content-Type": "text/html" }).end("<h1>Hotel Wi-Fi</h1>");
    }

    const upstream = sendRequest(
      { hostname, port, method, path, headers, agent: false },
      (answer) => {
        if (fault === "dropResponse") return answer.resume().on("end", () => response.destroy());
        // An idle socket that expires while a slow render blocks the event loop would fail a request.
        response.writeHead(answer.statusCode ?? 502, { ...answer.headers, connection: "close" });
        return pipeline(answer, response, (error) => error && response.destroy());
      },
    );
    upstream.on("error", () => response.destroy());
    return pipeline(request, upstream, (error) => error && response.destroy());
  }

  function forwardUpgrade(request: IncomingMessage, socket: Duplex) {
    const { headers, url = "" } = request;
    const path = url.slice(pathPrefix.length);
    if (!url.startsWith(`${pathPrefix}/`) || takeFault(`GET ${path}`)) return socket.destroy();

    const upstream = connect(Number(port), hostname);
    const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${String(value)}`);
    upstream.write([`GET ${path} HTTP/1.1`, ...headerLines, "", ""].join("\r\n"));
    tunnels.add(socket);
    return pipeline(socket, upstream, socket, () => tunnels.delete(socket));
  }

  function closeTunnels() {
    for (const socket of tunnels) socket.destroy();
  }

  const server = createServer(forwardRequest).on("upgrade", forwardUpgrade);
  return {
    url: `http://127.0.0.1:${await listenOnPort(server)}${pathPrefix}`,
    /** Every request so far, as text such as "GET /sync?since=…". */
    requestLog,
    setFault(fault: Fault | null, { route = /./, count = Infinity }: FaultScope = {}) {
      rule = fault && { fault, route, count };
      if (fault === "offline" && route.test("GET /events")) closeTunnels();
    },
    async stop() {
      closeTunnels();
      await closeServer(server);
    },
  };
}
