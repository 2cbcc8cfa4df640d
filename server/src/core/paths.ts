import { resolve } from "node:path";

// npm runs every script in the directory of package.json, from source and from a build.
export const MIGRATIONS_DIRECTORY = resolve("migrations");
export const DATA_DIRECTORY = resolve("data");
