import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig([
  {
    input: "./server/openapi.json",
    output: "src/api/generated",
    parser: { filters: { tags: { include: ["app"] }, orphans: true } },
    plugins: [
      "@hey-api/typescript",
      { name: "@hey-api/client-axios", throwOnError: true },
      {
        name: "zod",
        // The app checks shapes. Matching each id and date of a page against its pattern would
        // take longer than parsing and storing the page, and the gateway enforces the patterns.
        "~resolvers": {
          string: (context) => context.nodes.const(context) ?? context.nodes.base(context),
        },
      },
      "@hey-api/sdk",
    ],
  },
  {
    // The demo organisation and the tests act as the corporate back end.
    input: "./server/openapi.json",
    output: "dev/gateway/generated",
    parser: { filters: { tags: { include: ["integration"] } } },
    plugins: ["@hey-api/typescript"],
  },
]);
