import { Agent, request as createRequest } from "node:http";

export type HttpRequest = {
  method: string;
  path: string;
  headers: Record<string, string>;
  body?: string | Buffer;
};
export type HttpResponse = { status: number; headers: Record<string, string>; body: Buffer };

/** The timeout makes the agent close an idle socket before the gateway does. */
const agent = new Agent({ keepAlive: true, timeout: 3000 });

export function sendHttpRequest(gatewayUrl: string, { method, path, headers, body }: HttpRequest) {
  return new Promise<HttpResponse>((resolve, reject) => {
    const request = createRequest(gatewayUrl + path, { method, headers, agent }, (response) => {
      const chunks: Buffer[] = [];
      response.on("data", (chunk: Buffer) => chunks.push(chunk));
      response.on("error", reject);
      response.on("end", () =>
        resolve({ status: response.statusCode!, headers: {}, body: Buffer.concat(chunks) }),
      );
    });
    request.on("error", reject).end(body);
  });
}

export function parseBody<Body>({ body }: { body?: string | Buffer }): Body {
  return JSON.parse(String(body));
}

export function isItemRequest({ method, path }: HttpRequest) {
  return method === "POST" && (path === "/outbox" || path === "/sign");
}
