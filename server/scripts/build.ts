// Writes dist/, a self-contained release that needs only `npm ci --omit=dev`.
import { cp, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { build } from "esbuild";
import manifest from "../package.json";

const OUTPUT_DIRECTORY = "dist";
const COPIED_PATHS = ["migrations", "data", "package-lock.json", ".env.example"];
const ENTRY_POINTS = {
  main: "src/main.ts",
  migrate: "src/migrate.ts",
  "create-reviewer": "src/create-reviewer.ts",
  "geo-import": "src/geodata/import-command.ts",
  "route-worker": "src/routing/route-worker.ts",
};
const RELEASE_SCRIPTS = {
  // exec replaces the shell, which would not pass SIGTERM on to the server.
  // Without the flag, V8 lets the heap grow to four times its live size between collections.
  start: "exec node --heap-growing-percent=30 main.js",
  migrate: "node migrate.js",
  "reviewer:create": "node create-reviewer.js",
  "geo:import": "node geo-import.js",
};

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
const { metafile } = await build({
  entryPoints: ENTRY_POINTS,
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  packages: "external",
  platform: "node",
  format: "esm",
  target: "node20",
  metafile: true,
  logLevel: "info",
});

const foreignInputs = Object.keys(metafile.inputs).filter((path) => !path.startsWith("src/"));
if (foreignInputs.length > 0) {
  throw new Error(`The build includes files outside src/: ${foreignInputs.join(", ")}`);
}

for (const path of COPIED_PATHS) await cp(path, join(OUTPUT_DIRECTORY, path), { recursive: true });
await writeFile(
  join(OUTPUT_DIRECTORY, "package.json"),
  JSON.stringify({ ...manifest, scripts: RELEASE_SCRIPTS }, null, 2),
);
