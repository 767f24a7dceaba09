import { z } from "zod";

import { ApiKeysService } from "../../src/api-keys/api-keys.service.js";
import { CLI_ACTOR } from "../../src/audit/actor.js";
import { openConsole } from "../console/console-client.js";
import { useGateway } from "../support/gateway.js";

const gateway = useGateway();

const PUBLIC_ROUTES = [
  "GET /console/assets/:name",
  "GET /console/sign-in",
  "GET /health",
  "GET /version",
  "POST /auth/login",
  "POST /console/sign-in",
];

const layerSchema = z.object({
  route: z.object({ path: z.string(), methods: z.record(z.string(), z.boolean()) }).optional(),
});

function listRoutes() {
  const layers: object[] = gateway.application.getHttpAdapter().getInstance().router.stack;
  return layers.flatMap((layer) => {
    const { route } = layerSchema.parse({ ...layer });
    // The request logger is middleware that Nest mounts on every path and method.
    const isLogger = route?.methods.connect && /^\/?(\{?\/?\*\w*\}?|\$)?$/.test(route.path);
    return route && !isLogger
      ? Object.keys(route.methods).map(
          (method) => `${method.toUpperCase()} ${route.path.replace(/\/$/, "")}`,
        )
      : [];
  });
}

function sendRequest(route: string, headers: Record<string, string>, body?: URLSearchParams) {
  const [method, path] = route.split(" ");
  return fetch(gateway.url + path.replaceAll(/[:*]\w+/g, "sample"), {
    method,
    headers,
    redirect: "manual",
    ...(body && { body }),
  });
}

async function listAdmittingRoutes(headers: Record<string, string>) {
  const routes = [];
  for (const route of listRoutes().filter((name) => !PUBLIC_ROUTES.includes(name))) {
    const { status, headers: answer } = await sendRequest(route, headers);
    const isRefused =
      status === 401 || (status === 303 && answer.get("Location") === "/console/sign-in");
    if (!isRefused) routes.push(route);
  }
  return routes;
}

function listProtectedRoutes(pattern: RegExp) {
  return listRoutes().filter((route) => !PUBLIC_ROUTES.includes(route) && pattern.test(route));
}

it("finds the public routes and those of every kind in the router", () => {
  expect(listRoutes()).toEqual(
    expect.arrayContaining([
      ...PUBLIC_ROUTES,
      "GET /sync",
      "PUT /integration/tasks",
      "POST /console/devices/:id/wipe",
    ]),
  );
});

it("refuses a request without a credential on every other route", async () => {
  expect(await listAdmittingRoutes({})).toEqual([]);
});

it("admits an integration key only to /integration and /metrics", async () => {
  expect(
    await listAdmittingRoutes({
      Authorization: `Bearer ${gateway.apiKey}`,
      Cookie: `paraph_console=${gateway.apiKey}`,
    }),
  ).toEqual(listProtectedRoutes(/ \/(integration|metrics)/));
});

it("admits a metrics key only to /metrics", async () => {
  const key = await gateway.get(ApiKeysService).createKey("monitor", "metrics", CLI_ACTOR);

  expect(await listAdmittingRoutes({ Authorization: `Bearer ${key}` })).toEqual(["GET /metrics"]);
});

it("refuses an employee's session outside the app's routes", async () => {
  const { token } = await gateway.createUser();
  const statuses = new Set();

  for (const route of listProtectedRoutes(/ \/(integration|metrics|console)/)) {
    const response = await sendRequest(route, {
      Authorization: `Bearer ${token}`,
      Cookie: `paraph_console=${token}`,
    });
    statuses.add(response.headers.get("Location") ?? response.status);
  }

  expect(statuses).toEqual(new Set([401, "/console/sign-in"]));
});

it("admits an administrator's session only to the console", async () => {
  const { cookie } = await openConsole(gateway);

  expect(
    await listAdmittingRoutes({ Cookie: cookie, Authorization: `Bearer ${cookie.split("=")[1]}` }),
  ).toEqual(listProtectedRoutes(/ \/console/));
});

it("refuses another session's CSRF token on every console form", async () => {
  const [{ cookie }, { csrfToken }] = [await openConsole(gateway), await openConsole(gateway)];
  const statuses = new Set();

  for (const route of listRoutes().filter((name) => name.startsWith("POST /console"))) {
    statuses.add(
      (await sendRequest(route, { Cookie: cookie }, new URLSearchParams({ csrfToken }))).status,
    );
  }

  expect(statuses).toEqual(new Set([403]));
});
