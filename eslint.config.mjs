import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import { configs as typescriptConfigs } from "typescript-eslint";

const TOOLING_IMPORTS = {
  regex: "^(@/|(\\.\\.?/)+)(dev|test|bench|scripts)/",
  message: "Product code does not import development or test code.",
};
const SERVER_IMPORTS = {
  regex: "^(@/|(\\.\\.?/)+)server/",
  message: "The app uses the server only through lib/api/generated.",
};
const ROOT_MODULE_IMPORTS = {
  regex: "^(@expo/vector-icons|@expo-google-fonts/inter|@brazilian-utils/brazilian-utils)$",
  message: "Import a subpath; the root module adds the whole package to the bundle.",
};

function restrictImports(files, patterns) {
  return { files, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

function restrictAppLayer(files, higherLayers) {
  return restrictImports(files, [
    TOOLING_IMPORTS,
    SERVER_IMPORTS,
    ROOT_MODULE_IMPORTS,
    ...higherLayers.map((layer) => ({
      regex: `^(@/|(\\.\\./)+)${layer}/`,
      message: "Imports point one way: app -> components -> hooks -> lib.",
    })),
  ]);
}

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "lib/api/generated/"]),
  { ignores: ["server/**"], extends: [expoConfig] },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescriptConfigs.strict],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_" }],
      "@typescript-eslint/no-invalid-void-type": "off",
      "no-nested-ternary": "error",
      curly: ["error", "multi-line"],
    },
  },
  {
    files: ["test/**", "server/test/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": "off",
      // Playwright requires a fixture's first parameter to be an object pattern.
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
    },
  },
  restrictAppLayer(["index.ts", "app/**"], []),
  restrictAppLayer(["components/**"], ["app"]),
  restrictAppLayer(["hooks/**"], ["app", "components"]),
  restrictAppLayer(["lib/**", "constants/**"], ["app", "components", "hooks"]),
  restrictImports(["server/src/**"], [TOOLING_IMPORTS]),
  {
    ...restrictImports(
      ["server/src/**"],
      [TOOLING_IMPORTS, { regex: "[/-]routes$", message: "Only module.ts imports routes." }],
    ),
    ignores: ["server/src/*/module.ts"],
  },
);
