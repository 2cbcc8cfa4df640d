import { between, eq, sql } from "drizzle-orm";
import type { AppContext } from "../context";
import { cityColumns } from "../coverage/cities";
import { coverageAreas } from "../coverage/tables";
import { buildPlace, resolvePlace } from "./build-place";
import { LAUNCH_CAPITALS } from "./launch-capitals";
import type { Place } from "./schemas";
import { addresses, places } from "./tables";

/** The first five digits of a CEP name a few blocks of a large city, or a whole small one. */
const PREFIX_LENGTH = 5;

/** The bundled data has no postcodes, so without an import only those of the capitals are located. */
async function searchCapitals(
  { database }: AppContext,
  prefix: string,
  title: string,
): Promise<Place[]> {
  const capital = LAUNCH_CAPITALS.find(({ postcodeRanges }) =>
    postcodeRanges.some(({ first, last }) => first <= prefix && prefix <= last),
  );
  if (!capital) return [];

  const cities = await database
    .select({ ...cityColumns, seat: coverageAreas.seat })
    .from(coverageAreas)
    .where(eq(coverageAreas.ibgeCode, capital.ibgeCode));
  return cities.map((city) =>
    buildPlace("fallback", title, city.seat, { ...city, district: null }),
  );
}

/** Finds `postcode`, or else falls back to the nearest code with its prefix, titled `typedText`. */
export async function searchPostcode(
  context: AppContext,
  postcode: string,
  typedText: string,
): Promise<Place[]> {
  const prefix = postcode.slice(0, PREFIX_LENGTH);
  const [address] = await context.database
    .select({
      postcode: addresses.postcode,
      location: addresses.location,
      street: sql<string>`(select name from ${places} where id = street_id)`,
    })
    .from(addresses)
    .where(between(addresses.postcode, `${prefix}000`, `${prefix}999`))
    .orderBy(sql`abs(postcode::int - ${postcode}::int)`, addresses.houseNumber)
    .limit(1);
  if (!address) return searchCapitals(context, prefix, typedText);
  if (address.postcode !== postcode) {
    return [await resolvePlace(context, "fallback", typedText, address.location)];
  }

  const title = `${address.street}, ${prefix}-${postcode.slice(PREFIX_LENGTH)}`;
  return [await resolvePlace(context, "postcode", title, address.location)];
}
