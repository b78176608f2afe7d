const { readdirSync } = require("node:fs");
const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

// Imports run down this list, never up.
const layers = [
  "index.ts",
  "App.tsx",
  "Navigation.tsx",
  "Pages",
  "Redux",
  "Services",
  "Blocking",
  "Worship",
  "Timekeeping",
  "Language",
  "Content",
  "Fonts.ts",
  "Theme.ts",
];
const pages = readdirSync(`${__dirname}/Pages`);

const zones = [
  ...layers.slice(1).map((target, index) => ({
    target,
    from: layers.slice(0, index + 1),
    message: "Imports run down the layers (docs/architecture.md).",
  })),
  ...pages.map((page) => ({
    target: `Pages/${page}`,
    from: "Pages",
    except: [...new Set([page, "Components"])],
    message: "No page imports another page. Move what they share to Pages/Components.",
  })),
  ...["slices", "selectors", "thunks"].map((folder, index, folders) => ({
    target: `Redux/${folder}`,
    from: [...folders.slice(index + 1), "sync"].map((above) => `Redux/${above}`),
    message: "In Redux/, imports run from sync to thunks to selectors to slices.",
  })),
  { target: "Pages", from: "Redux/sync", message: "No page schedules anything." },
  {
    target: [...layers, "Widgets", "modules"],
    from: ["dev", "test", "bench"],
    message: "Stand-ins are handed in by dev/.",
  },
  {
    target: [...layers.slice(1).filter((layer) => layer !== "Services"), "Services/*.ts", "dev"],
    from: ["Services/Phone", "modules"],
    message: "Only index.ts hands in the iPhone's services.",
  },
];

module.exports = defineConfig([
  { ignores: ["**/build", "ios", "**/.expo", "**/.build", "Content/Cities/list.cjs"] },
  expo,
  { rules: { "import/no-restricted-paths": ["error", { basePath: __dirname, zones }] } },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/ban-ts-comment": "error",
      "@typescript-eslint/consistent-type-imports": ["error", { disallowTypeAnnotations: false }],
    },
  },
  {
    files: ["{Blocking,Worship,Timekeeping}/**/*.ts"],
    rules: {
      "no-restricted-imports": ["error", { patterns: ["react*", "@react*", "redux*", "@reduxjs/*", "expo*"] }],
      "no-restricted-syntax": [
        "error",
        ...[
          "MemberExpression[object.name=/^(Date|performance)$/][property.name='now']",
          "NewExpression[callee.name='Date'][arguments.length=0]",
        ].map((selector) => ({ selector, message: "Pure code takes the time as an argument." })),
      ],
    },
  },
  { files: ["**/*.{js,mjs}", "bench/**", "test/**"], languageOptions: { globals: globals.node } },
  { files: ["test/**"], languageOptions: { globals: globals.jest } },
]);
