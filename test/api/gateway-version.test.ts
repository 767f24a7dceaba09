import { assertSupportedBackend } from "@/api/gateway-version";

it.each(["4.0.0", "5.99.1", "4.10", "5.2.0.1187"])("supports back-end version %s", (version) => {
  expect(() => assertSupportedBackend(version)).not.toThrow();
});

it.each(["3.9.9", "6.0.0", "40.0.0", "", "unknown"])("refuses back-end version %p", (version) => {
  expect(() => assertSupportedBackend(version)).toThrow("unsupported_version");
});
