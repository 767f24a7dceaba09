import { readdirSync, readFileSync } from "node:fs";

it("lists every route in the root navigator, whose guard covers only listed routes", () => {
  const navigatorSource = readFileSync("src/features/shell/root-navigator.tsx", "utf8");
  const routeNames = readdirSync("src/app", { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".tsx") && file !== "_layout.tsx" && !file.startsWith("(tabs)"))
    .map((file) => file.replace(/\.tsx$/, ""));

  expect(routeNames.filter((name) => !navigatorSource.includes(`name="${name}"`))).toEqual([]);
});
