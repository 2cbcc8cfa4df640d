import { join } from "node:path";
import type { Config } from "tailwindcss";
import { colorsByScheme, radii } from "./theme.config";

const config: Config = {
  // Absolute, because the browser preview builds from dev/preview.
  content: ["app", "components"].map((directory) => join(__dirname, directory, "**/*.tsx")),
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- its type declaration is not a module
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(colorsByScheme.dark).map((name) => [
          name,
          `rgb(var(--${name}) / <alpha-value>)`,
        ]),
      ),
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
};

export default config;
