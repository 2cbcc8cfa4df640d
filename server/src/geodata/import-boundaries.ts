import { readFile } from "node:fs/promises";
import { sql } from "drizzle-orm";
import { z } from "zod";
import { latitudeSchema, longitudeSchema } from "../core/coordinates";
import type { Database } from "../core/database/client";
import { ibgeCodeSchema } from "../coverage/schemas";
import { coverageAreas } from "../coverage/tables";
import { landAreas } from "./tables";

/** The names of the code in the bundled data, IBGE's downloads and API, and common conversions. */
const CODE_PROPERTIES = ["ibgeCode", "CD_MUN", "CD_GEOCMU", "codarea", "code_muni", "id"];

/** About 3 km: within this distance of the bundled land outline, land may really be sea. */
const OUTLINE_ERROR_DEGREES = 0.03;

const ringsSchema = z
  .array(z.array(z.tuple([longitudeSchema, latitudeSchema], z.number())).min(4))
  .min(1);

const boundarySchema = z
  .object({
    properties: z
      .record(z.string(), z.unknown())
      .transform((properties) =>
        CODE_PROPERTIES.map((name) => String(properties[name])).find(
          (code) => ibgeCodeSchema.safeParse(code).success,
        ),
      )
      .pipe(z.string(`Expected a 7-digit IBGE code in one of: ${CODE_PROPERTIES.join(", ")}`)),
    geometry: z.discriminatedUnion("type", [
      z.object({ type: z.literal("Polygon"), coordinates: ringsSchema }),
      z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(ringsSchema).min(1) }),
    ]),
  })
  .transform(({ properties, geometry }) => ({ ibgeCode: properties, geometry }));

const boundaryFileSchema = z.object({ features: z.array(boundarySchema) });

export interface BoundaryImportResult {
  replacedCount: number;
  /** IBGE's files also hold lagoons, and municipalities that are newer than the bundled list. */
  unknownCodes: string[];
}

async function readBoundaries(filePath: string): Promise<z.infer<typeof boundarySchema>[]> {
  const text = new TextDecoder().decode(await readFile(filePath));
  try {
    return boundaryFileSchema.parse(JSON.parse(text)).features;
  } catch (error) {
    const [issue] = error instanceof z.ZodError ? error.issues : [];
    const reason = issue
      ? `${issue.path.join(".")}: ${issue.message}`
      : "invalid or truncated JSON";
    throw new Error(`${filePath} is not a GeoJSON collection of city polygons (${reason})`);
  }
}

/** Swapped axes or wrong codes would otherwise move a covered city. */
async function assertBoundariesOverlapCities(
  transaction: Database,
  filePath: string,
): Promise<void> {
  const { rows } = await transaction.execute<{ city: string; ibge_code: string }>(sql`
    select city, ibge_code from new_boundaries join ${coverageAreas} using (ibge_code)
    group by city, ibge_code having not bool_or(shape && polygon) limit 1`);
  const [area] = rows;
  if (area) {
    throw new Error(
      `The polygon of ${area.ibge_code} in ${filePath} is not near ${area.city}; expected [longitude, latitude] positions`,
    );
  }
}

/** Replaces the polygons of the cities in `filePath`. Their other columns stay as they are. */
export async function importBoundaries(
  transaction: Database,
  filePath: string,
): Promise<BoundaryImportResult> {
  const boundaries = await readBoundaries(filePath);
  await transaction.execute(
    sql`create temporary table new_boundaries (ibge_code text, shape geometry)`,
  );
  for (const { ibgeCode, geometry } of boundaries) {
    await transaction.execute(sql`insert into new_boundaries values (${ibgeCode},
      ST_CollectionExtract(ST_MakeValid(ST_Force2D(ST_GeomFromGeoJSON(${JSON.stringify(geometry)}))), 3))`);
  }
  await assertBoundariesOverlapCities(transaction, filePath);

  // Official boundaries end at the shore. A city keeps its sea, so that bridges stay covered.
  const { rows } = await transaction.execute<{ ibge_code: string }>(sql`
    update ${coverageAreas} area set polygon = ST_Multi(ST_CollectionExtract(ST_Union(
      (select ST_Union(shape) from new_boundaries where ibge_code = area.ibge_code),
      ST_Difference(area.polygon, (
        select ST_Union(shape) from (
          select ST_Buffer(
            ST_Intersection(land.polygon, ST_Expand(area.polygon, ${2 * OUTLINE_ERROR_DEGREES})),
            ${-OUTLINE_ERROR_DEGREES}) as shape
          from ${landAreas} land where land.polygon && area.polygon
          union all
          select shape from new_boundaries where shape && area.polygon
        ) dry_land))), 3))
    where ibge_code in (select ibge_code from new_boundaries)
    returning ibge_code`);
  await transaction.execute(sql`drop table new_boundaries`);
  if (rows.length === 0) throw new Error(`${filePath} contains no known IBGE code`);

  const replacedCodes = new Set(rows.map((row) => row.ibge_code));
  const unknownCodes = boundaries
    .map(({ ibgeCode }) => ibgeCode)
    .filter((code) => !replacedCodes.has(code));
  return { replacedCount: replacedCodes.size, unknownCodes };
}
