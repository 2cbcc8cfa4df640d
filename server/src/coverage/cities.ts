import { and, desc, eq, like, type SQL, sql } from "drizzle-orm";
import type { AppContext } from "../context";
import type { Page } from "../core/http/pagination";
import { normalizeName } from "../geodata/normalize-name";
import type { City, CoverageCityQuery } from "./schemas";
import { coverageAreas } from "./tables";

const MAX_SEARCH_RESULT_COUNT = 20;

const { ibgeCode, city, state, isActive, normalizedCity } = coverageAreas;
export const cityColumns = { ibgeCode, city, state, isActive };

/** Matches from the start of any word of the name, which may be followed by the state code. */
function matchCityName(query: string): SQL {
  return like(
    sql`' ' || ${normalizedCity} || ' ' || lower(${state})`,
    `% ${normalizeName(query)}%`,
  );
}

function matchCitiesAfter(cursor: string): SQL {
  return sql`(${normalizedCity}, ${ibgeCode}) >
    (select normalized_city, ibge_code from ${coverageAreas} previous where previous.ibge_code = ${cursor})`;
}

/** Ranks the exact name first, then covered cities, then names that start with `query`. */
export function searchCities({ database }: AppContext, query: string): Promise<City[]> {
  const normalizedQuery = normalizeName(query);
  return database
    .select(cityColumns)
    .from(coverageAreas)
    .where(matchCityName(query))
    .orderBy(
      desc(eq(normalizedCity, normalizedQuery)),
      desc(isActive),
      desc(like(normalizedCity, `${normalizedQuery}%`)),
      normalizedCity,
      ibgeCode,
    )
    .limit(MAX_SEARCH_RESULT_COUNT);
}

/** Lists cities by name. The cursor is the IBGE code of the previous page's last city. */
export async function listCities(
  { database }: AppContext,
  filter: CoverageCityQuery,
): Promise<Page<City>> {
  const rows = await database
    .select(cityColumns)
    .from(coverageAreas)
    .where(
      and(
        filter.state ? eq(state, filter.state) : undefined,
        filter.query ? matchCityName(filter.query) : undefined,
        filter.cursor ? matchCitiesAfter(filter.cursor) : undefined,
      ),
    )
    .orderBy(normalizedCity, ibgeCode)
    .limit(filter.limit + 1);

  const items = rows.slice(0, filter.limit);
  const lastItem = rows.length > filter.limit ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem?.ibgeCode ?? null };
}
