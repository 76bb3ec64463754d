const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

// A layer may import only those after it.
const LAYERS = ["components", "hooks", "store", "services", "database", "i18n", "rules"];
const FREE_OF_REACT = ["services", "database", "i18n", "rules"];

const ours = (folders) => `^(@/|(\\.\\.?/)+(src/)?)(${folders.join("|")})/`;
const tooling = { regex: ours(["dev", "test", "bench"]), message: "Shipped code uses no tooling." };
const devices = { regex: ours(["device"]), message: "Only an entry point hands in devices." };
const barrels = {
  regex: "^(date-fns|date-fns/locale|lucide-react-native|exceljs)$",
  allowTypeImports: true,
  message: "Import by path: the whole package adds megabytes to the bundle.",
};
const react = {
  regex: "^(react|expo|zustand|@react-native|@tanstack)",
  message: "This layer runs without React.",
};
const forbid = (...patterns) => ({
  "@typescript-eslint/no-restricted-imports": [
    "error",
    { patterns: [tooling, barrels, ...patterns] },
  ],
});

const MISSING_IN_HERMES = [
  "toSorted",
  "fromAsync",
  "withResolvers",
  "throwIfAborted",
  "isWellFormed",
  "toWellFormed",
];
const VARIES_BY_PHONE = [
  "toLocaleString",
  "toLocaleDateString",
  "toLocaleTimeString",
  "localeCompare",
];

module.exports = defineConfig([
  { ignores: ["android", "**/dist", "**/.expo", ".cache", "drizzle", "test-results"] },
  expo,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      // The type check covers these, and they parse every imported package.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["index.ts", "{app,src}/**/*.{ts,tsx}"],
    rules: {
      ...forbid(devices),
      "no-restricted-globals": ["error", "Intl", "Buffer", "crypto", "fetch", "document", "window"],
      "no-restricted-properties": [
        "error",
        { object: "Object", property: "groupBy" },
        ...[...MISSING_IN_HERMES, ...VARIES_BY_PHONE].map((property) => ({ property })),
      ],
    },
  },
  { files: ["index.ts", "src/device/**/*.{ts,tsx}"], rules: forbid() },
  ...LAYERS.slice(1).map((layer) => ({
    files: [`src/${layer}/**/*.{ts,tsx}`],
    rules: forbid(
      devices,
      { regex: ours(LAYERS.slice(0, LAYERS.indexOf(layer))), message: "Imports run one way." },
      ...(FREE_OF_REACT.includes(layer) ? [react] : []),
    ),
  })),
]);
