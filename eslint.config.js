import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const source = ["index.ts", "App.tsx", "{src,contract,server,website,companion,dev}/**/*.{ts,tsx}"];
const missingOnHermes = "Hermes does not have it.";

export default defineConfig(
  globalIgnores(["**/dist", "**/.*/", "ios", "android", "test-results", "playwright-report"]),
  expo,
  {
    // tsc and dependency-cruiser already resolve every import, in a fraction of the time.
    rules: Object.fromEntries(
      [
        "namespace",
        "default",
        "named",
        "export",
        "no-unresolved",
        "no-named-as-default",
        "no-named-as-default-member",
      ].map((rule) => [`import/${rule}`, "off"]),
    ),
  },
  { files: ["**/*.config.{js,cjs}"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: source,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      ...Object.assign({}, ...typescript.configs.recommendedTypeChecked.map((config) => config.rules)),
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-import-type-side-effects": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      // Features are closures, so their functions never depend on `this`.
      "@typescript-eslint/unbound-method": "off",
    },
  },
  {
    files: ["{src,contract}/**"],
    rules: {
      "no-restricted-globals": [
        "error",
        ...["document", "window", "crypto", "Buffer", "__DEV__"].map((name) => ({
          name,
          message: missingOnHermes,
        })),
      ],
      "no-restricted-properties": [
        "error",
        ...["Segmenter", "RelativeTimeFormat", "ListFormat"].map((property) => ({
          object: "Intl",
          property,
          message: missingOnHermes,
        })),
        { property: "toSorted", message: missingOnHermes },
      ],
    },
  },
  {
    files: ["{server,companion,test,bench}/**", "dev/*.ts", "dev/server/**"],
    rules: {
      // Playwright's fixtures call their callback `use`, and Node reads its environment freely.
      "react-hooks/rules-of-hooks": "off",
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
      "expo/no-dynamic-env-var": "off",
      "expo/no-env-var-destructuring": "off",
    },
  },
);
