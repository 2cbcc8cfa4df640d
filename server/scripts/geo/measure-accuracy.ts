// Compares the router, on the data in DATABASE_URL, with the road distances of a CSV file.
import { readFile } from "node:fs/promises";
import { parseArgs } from "node:util";
import { calculatePercentile } from "../../bench/measurement";
import { runDatabaseCommand } from "../../src/core/command";
import { calculateStraightLineKm } from "../../src/core/coordinates";
import { createDatabase } from "../../src/core/database/client";
import { resolveArgumentPath } from "../../src/geodata/resolve-argument-path";
import { prepareDatabase } from "../../src/prepare-database";
import { loadEstimateRouter, loadStreetRouter } from "../../src/routing/load-routers";
import { planRoute } from "../../src/routing/route-planner";
import { parseReferenceRoutes } from "./reference-routes";

const USAGE = "Usage: npm run geo:accuracy -- FILE.csv [--bundled]";
const BASELINE_DETOUR_FACTOR = 1.3;

function summarizeErrors(signedErrors: number[]): Record<string, number> {
  if (signedErrors.length === 0) return { routes: 0 };

  const absoluteErrors = signedErrors.map(Math.abs);
  const convertToPercent = (share: number): number => Number((share * 100).toFixed(1));
  return {
    routes: signedErrors.length,
    "median error %": convertToPercent(calculatePercentile(absoluteErrors, 50)),
    "90th percentile %": convertToPercent(calculatePercentile(absoluteErrors, 90)),
    "median bias %": convertToPercent(calculatePercentile(signedErrors, 50)),
  };
}

await runDatabaseCommand(async (pool) => {
  const { values, positionals } = parseArgs({
    options: { bundled: { type: "boolean" } },
    allowPositionals: true,
  });
  const [csvPath] = positionals;
  if (!csvPath || positionals.length > 1) throw new Error(USAGE);
  const references = parseReferenceRoutes(await readFile(resolveArgumentPath(csvPath), "utf8"));

  await prepareDatabase(pool);
  const database = createDatabase(pool);
  const routers = {
    estimate: await loadEstimateRouter(database),
    streets: values.bundled ? undefined : await loadStreetRouter(database),
  };
  const routes = references.map(({ from, to, roadKm }) => ({
    ...planRoute(routers, from, to),
    roadKm,
  }));
  const errors = routes.map(({ distanceKm, roadKm }) => distanceKm / roadKm - 1);
  const baselineErrors = references.map(
    ({ from, to, roadKm }) =>
      (calculateStraightLineKm(from, to) * BASELINE_DETOUR_FACTOR) / roadKm - 1,
  );

  console.table({
    "All routes": summarizeErrors(errors),
    "Odd routes (for fitting)": summarizeErrors(errors.filter((_, index) => index % 2 === 0)),
    "Even routes (held out)": summarizeErrors(errors.filter((_, index) => index % 2 === 1)),
    [`Straight line × ${BASELINE_DETOUR_FACTOR}`]: summarizeErrors(baselineErrors),
  });
  console.log(`Estimated routes: ${routes.filter(({ isEstimated }) => isEstimated).length}`);
});
