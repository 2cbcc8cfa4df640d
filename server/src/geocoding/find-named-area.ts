import type { AppContext } from "../context";
import type { Coordinates } from "../core/coordinates";
import { normalizeName } from "../geodata/normalize-name";
import { type Candidate, type CandidateFilter, findCandidates } from "./find-candidates";
import { hasFullName, matchPlaces, rankCandidates } from "./match-places";
import type { ParsedAddress } from "./parse-address";
import { buildQueryTerms, isShortWord } from "./query-terms";
import { CONNECTIVES, findStreetType } from "./search-terms";

const MAX_AREA_WORD_COUNT = 8;

/** Returns the endings of `text`, longest first, but not the one in "Rua Barão de Campinas". */
function listEndings(text: string, minStartIndex: number): string[] {
  const words = normalizeName(text).split(" ");
  return words
    .flatMap((word, index) => {
      const ending = words.slice(index);
      const isPartOfName =
        index < minStartIndex ||
        [word, words[index - 1] ?? ""].some((other) => CONNECTIVES.has(other));
      return isPartOfName || ending.every(isShortWord) ? [] : ending.join(" ");
    })
    .slice(-MAX_AREA_WORD_COUNT);
}

/** Finds the district or city with which an address ends. */
export async function findNamedArea(
  context: AppContext,
  { name, area }: ParsedAddress,
  position?: Coordinates,
): Promise<Candidate | undefined> {
  const filter: CandidateFilter = { position, kinds: "areas" };
  const endings = area ? listEndings(area, 0) : listEndings(name, findStreetType(name) ? 2 : 1);
  for (const ending of endings) {
    const terms = buildQueryTerms(ending);
    const candidates = await findCandidates(context, terms, filter);
    const [match] = rankCandidates(
      candidates.filter((candidate) => hasFullName(candidate, terms)),
      ending,
      terms,
      filter,
    );
    if (match) return match;
  }
  if (!area || endings.length === 0) return undefined;

  // Only text after a separator is clearly an area, so only that may be unfinished or mistyped.
  const [match] = await matchPlaces(context, area, filter);
  return match;
}
