import { parseArgs } from "node:util";
import { runDatabaseCommand } from "../core/command";
import { createDatabase } from "../core/database/client";
import { prepareDatabase } from "../prepare-database";
import { importGeodata } from "./import-geodata";
import { resolveArgumentPath } from "./resolve-argument-path";

const USAGE = "Usage: npm run geo:import -- [--osm FILE.osm.pbf]... [--boundaries FILE.geojson]...";

await runDatabaseCommand(async (pool) => {
  const { values } = parseArgs({
    options: {
      osm: { type: "string", multiple: true },
      boundaries: { type: "string", multiple: true },
    },
  });
  if (!values.osm && !values.boundaries) throw new Error(USAGE);

  const files = {
    osmPaths: values.osm?.map(resolveArgumentPath),
    boundaryPaths: values.boundaries?.map(resolveArgumentPath),
  };
  await prepareDatabase(pool);
  await importGeodata(createDatabase(pool), files, console.log);
  console.log("Import complete. Running servers load it without a restart.");
});
