import { writeFile } from "node:fs/promises";
import { api } from "../src/api";
import { createOpenApiDocument } from "../src/core/http/openapi";

await writeFile("openapi.json", `${JSON.stringify(createOpenApiDocument(api), null, 2)}\n`);
