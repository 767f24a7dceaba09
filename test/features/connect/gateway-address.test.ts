import { parseGatewayAddress } from "@/features/connect/gateway-address";

it.each([
  ["docs.example.com", "https://docs.example.com"],
  ["  docs.example.com\n", "https://docs.example.com"],
  ["HTTPS://DOCS.Example.com/", "https://docs.example.com"],
  ["docs.example.com:8443/mobile/", "https://docs.example.com:8443/mobile"],
  ["10.0.0.5:8443", "https://10.0.0.5:8443"],
  ["https://docs.example.com/Mobile?from=mail#top", "https://docs.example.com/Mobile"],
])("reads %j as %s", (input, serverUrl) => {
  expect(parseGatewayAddress(input, false)).toEqual({ serverUrl });
});

it.each([
  "docs example.com",
  "https://",
  "https//docs.example.com",
  "https:/docs.example.com",
  "ftp://docs.example.com",
  "anna@example.com",
  "docs.example.com:port",
])("refuses %j", (input) => {
  expect(parseGatewayAddress(input, true)).toEqual({ problem: "addressInvalid" });
});

it("refuses HTTP in the production variant", () => {
  expect(parseGatewayAddress("http://docs.example.com", false)).toEqual({
    problem: "addressInsecure",
  });
});

it("accepts HTTP in the development variant", () => {
  expect(parseGatewayAddress("http://localhost:3000", true)).toEqual({
    serverUrl: "http://localhost:3000",
  });
});
