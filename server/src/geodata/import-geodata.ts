import { sql } from "drizzle-orm";
import type { Database } from "../core/database/client";
import { importBoundaries } from "./import-boundaries";
import { importOsm, type ReportProgress } from "./osm/import-osm";
import { osmImports } from "./tables";

interface ImportFiles {
  boundaryPaths?: string[];
  osmPaths?: string[];
}

/** Imports all files in one transaction, so the server reads the previous data until it commits. */
export async function importGeodata(
  database: Database,
  { boundaryPaths = [], osmPaths = [] }: ImportFiles,
  reportProgress: ReportProgress,
): Promise<void> {
  await database.transaction(async (transaction) => {
    // This mode makes a second import wait and lets reads proceed.
    await transaction.execute(sql`lock table ${osmImports} in exclusive mode`);

    // Boundaries come first, because they decide the city of each street.
    for (const filePath of boundaryPaths) {
      const { replacedCount, unknownCodes } = await importBoundaries(transaction, filePath);
      reportProgress(`City boundaries: ${replacedCount} from ${filePath}`);
      if (unknownCodes.length > 0) {
        reportProgress(`Skipped unknown IBGE codes: ${unknownCodes.join(", ")}`);
      }
    }
    if (osmPaths.length > 0) await importOsm(transaction, osmPaths, reportProgress);
  });
  await database.execute(
    sql`vacuum analyze coverage_areas, roads, places, search_terms, addresses, km_markers`,
  );
}
