// `npm run screenshots -- --output DIR [--filter REGEX] [--preview-url URL] [--map-server URL]`
import { readdirSync } from "node:fs";
import { join, resolve } from "node:path";
import { parseArgs } from "node:util";
import { launchChromium } from "@/test/browser/support/preview-page";
import { startPreview } from "@/test/browser/support/preview-server";
import { captureScene } from "./capture-scene";
import type { Scene } from "./scene";

const CONCURRENCY = 3;
const SCENES_DIRECTORY = join(__dirname, "scenes");

const { values: options } = parseArgs({
  options: {
    output: { type: "string", default: "screenshots" },
    filter: { type: "string", default: "" },
    "preview-url": { type: "string" },
    "map-server": { type: "string" },
  },
});

async function loadScenes(): Promise<Scene[]> {
  const modules = await Promise.all(
    readdirSync(SCENES_DIRECTORY).map((fileName) => import(join(SCENES_DIRECTORY, fileName))),
  );
  return modules
    .flatMap((module) => module.scenes)
    .filter((scene) => new RegExp(options.filter).test(scene.name));
}

async function captureScreenshots() {
  const scenes = await loadScenes();
  const preview = options["preview-url"]
    ? { url: options["preview-url"], stop: null }
    : await startPreview();
  const browser = await launchChromium();
  const captureOptions = {
    browser,
    previewUrl: preview.url,
    mapServerUrl: options["map-server"],
    outputDirectory: resolve(options.output),
  };

  const queue = scenes.values();
  async function captureQueuedScenes() {
    for (const scene of queue) {
      for (const error of await captureScene(scene, captureOptions)) {
        console.error(`${scene.name}: ${error}`);
        process.exitCode = 1;
      }
    }
  }
  try {
    await Promise.all(Array.from({ length: CONCURRENCY }, captureQueuedScenes));
    console.log(`Captured ${scenes.length} scenes in ${captureOptions.outputDirectory}`);
  } finally {
    await Promise.all([browser.close(), preview.stop?.()]);
  }
}

void captureScreenshots();
