import axios from "axios";

import { type FakeGateway, startFakeGateway } from "../../dev/fake-gateway/fake-gateway";
import { type FaultProxy, startFaultProxy } from "./fault-proxy";

let gateway: FakeGateway;
let proxy: FaultProxy;

beforeEach(async () => {
  gateway = await startFakeGateway();
  proxy = await startFaultProxy(gateway.url, { pathPrefix: "/mobile" });
});

afterEach(() => Promise.all([proxy.stop(), gateway.stop()]));

it("forwards a request below the path prefix", async () => {
  const { data } = await axios.get(`${proxy.url}/version`);

  expect(data.product).toBe("paraph-gateway");
});

it.each([
  ["offline", false],
  ["dropResponse", true],
] as const)("gives no answer with fault %s; the request arrives: %s", async (fault, expected) => {
  proxy.setFault(fault);

  await expect(axios.put(`${proxy.url}/files/one`, "text")).rejects.toThrow("socket hang up");
  expect(gateway.store.files.has("one")).toBe(expected);
});

it("limits a fault to the given route and count", async () => {
  proxy.setFault("unavailable", { route: /sync/, count: 1 });

  const statuses = [];
  for (const path of ["version", "sync", "sync"]) {
    statuses.push((await axios.get(`${proxy.url}/${path}`, { validateStatus: null })).status);
  }

  expect(statuses).toEqual([200, 503, 200]);
});
