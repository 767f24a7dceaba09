import { defineConfig } from "oxlint";

/** The directories of src/ and the other directories that each may import. */
const LAYER_DEPENDENCIES = {
  app: ["features", "state", "ui", "theme", "i18n"],
  features: ["state", "sync", "api", "platform", "ui", "theme", "i18n", "lib"],
  state: ["sync", "api", "platform", "lib"],
  sync: ["api", "platform", "lib"],
  api: ["lib"],
  platform: ["api", "lib"],
  ui: ["theme", "i18n", "lib"],
  theme: [],
  i18n: ["lib"],
  lib: [],
};

/** A feature imports only the features before it, so features form no cycle. */
const FEATURE_ORDER = [
  "card-fields",
  "sync-status",
  "drafts",
  "connect",
  "dates",
  "people",
  "related-tasks",
  "directory",
  "files",
  "viewer",
  "signing",
  "documents",
  "attachments",
  "tasks",
  "notifications",
  "assignments",
  "inbox",
  "search",
  "security",
  "profile",
  "shell",
];

const BARREL_MODULES = ["@hugeicons/core-free-icons", "date-fns", "date-fns/locale"];

const MISSING_IN_HERMES = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "ListFormat" },
  { object: "Intl", property: "Segmenter" },
  { object: "AbortSignal", property: "any" },
];

function restrictImports(directory, layer, laterFeatures = []) {
  const forbiddenLayers = Object.keys(LAYER_DEPENDENCIES).filter(
    (name) => name !== layer && !LAYER_DEPENDENCIES[layer].includes(name),
  );
  const forbiddenPaths = [
    ...forbiddenLayers,
    ...laterFeatures.map((feature) => `features/${feature}`),
    "platform/device",
  ];
  const paths = BARREL_MODULES.map((name) => ({
    name,
    allowTypeImports: true,
    message: "Import from a subpath: Metro bundles everything that a barrel exports.",
  }));
  const patterns = [
    {
      regex: `^@/(${forbiddenPaths.join("|")})(/|$)`,
      message: "This import runs against the order in oxlint.config.mjs.",
    },
    {
      regex: `^(\\.\\./)+(${[...forbiddenLayers, ...laterFeatures, "dev", "test", "server"].join("|")})/`,
      message: "This import runs against the order in oxlint.config.mjs.",
    },
  ];
  return {
    files: [`src/${directory}/**`],
    rules: { "no-restricted-imports": ["error", { paths, patterns }] },
  };
}

export default defineConfig({
  plugins: ["typescript", "unicorn", "oxc", "import", "react"],
  options: { typeAware: true },
  categories: { correctness: "error" },
  ignorePatterns: ["src/api/generated", "dev/gateway/generated"],
  rules: {
    eqeqeq: "error",
    "no-empty": "error",
    "import/no-cycle": "error",
    "react/rules-of-hooks": "error",
    "typescript/consistent-type-assertions": ["error", { assertionStyle: "never" }],
    "typescript/explicit-function-return-type": ["error", { allowExpressions: true }],
    "typescript/no-explicit-any": "error",
    "typescript/no-misused-promises": ["error", { checksVoidReturn: false }],
    "typescript/no-non-null-assertion": "error",
    "typescript/switch-exhaustiveness-check": [
      "error",
      { considerDefaultExhaustiveForUnions: true },
    ],
    "unicorn/filename-case": ["error", { case: "kebabCase" }],
  },
  overrides: [
    ...Object.keys(LAYER_DEPENDENCIES).map((layer) => restrictImports(layer, layer)),
    ...FEATURE_ORDER.map((feature, index) =>
      restrictImports(`features/${feature}`, "features", FEATURE_ORDER.slice(index + 1)),
    ),
    {
      files: ["src/**"],
      rules: {
        "no-restricted-properties": [
          "error",
          ...MISSING_IN_HERMES.map((member) => ({ ...member, message: "Hermes lacks it." })),
        ],
        "no-restricted-globals": [
          "error",
          { name: "crypto", message: "Hermes lacks it: use the `random` adapter." },
          { name: "Buffer", message: "Hermes lacks it: use Uint8Array." },
          { name: "TextDecoder", message: "Expo's decodes UTF-8 only: use @exodus/bytes." },
        ],
      },
    },
    // The console's JSX renders once, to a string, so React's purity rule does not apply.
    { files: ["server/**"], rules: { "react/purity": "off" } },
    { files: ["src/app/**"], rules: { "unicorn/filename-case": "off" } },
    {
      files: ["test/**", "e2e/**", "server/test/**", "**/*.{js,mjs}"],
      rules: {
        "typescript/explicit-function-return-type": "off",
        "typescript/no-non-null-assertion": "off",
        "typescript/unbound-method": "off",
        "react/rules-of-hooks": "off",
      },
    },
  ],
});
