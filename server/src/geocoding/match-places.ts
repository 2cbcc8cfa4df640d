import type { AppContext } from "../context";
import { calculateStraightLineKm } from "../core/coordinates";
import { normalizeName } from "../geodata/normalize-name";
import { type Candidate, type CandidateFilter, findCandidates } from "./find-candidates";
import { LAUNCH_CAPITALS } from "./launch-capitals";
import { addCorrections, buildQueryTerms, type QueryTerm } from "./query-terms";
import { findStreetType } from "./search-terms";

// One point is worth a tenfold distance: a district 10 km away outranks its namesake city at 400 km.
const FULL_NAME_SCORE = 3;
const COVERED_SCORE = 1;
const CAPITAL_SCORE = 1.5;
const SAME_STREET_TYPE_SCORE = 1;
const SCORE_BY_KIND: Partial<Record<Candidate["kind"], number>> = { city: 2.5, district: 1.5 };

function isInName({ nameTerms }: Candidate, { spellings, isPrefix }: QueryTerm): boolean {
  return nameTerms.some((nameTerm) =>
    spellings.some((spelling) =>
      isPrefix ? nameTerm.startsWith(spelling) : nameTerm === spelling,
    ),
  );
}

export function hasFullName({ nameTerms }: Candidate, terms: QueryTerm[]): boolean {
  return nameTerms.every((nameTerm) => terms.some(({ spellings }) => spellings.includes(nameTerm)));
}

function calculateScore(
  candidate: Candidate,
  text: string,
  terms: QueryTerm[],
  { position }: CandidateFilter,
): number {
  const typedName = terms.filter((term) => isInName(candidate, term)).map(({ typed }) => typed);
  const typedShare = Math.min(1, typedName.join("").length / candidate.nameTerms.join("").length);
  const streetType = findStreetType(text);
  const distanceKm = position ? calculateStraightLineKm(position, candidate) : 0;
  const isCapital =
    candidate.kind === "city" &&
    LAUNCH_CAPITALS.some(({ ibgeCode }) => ibgeCode === candidate.ibgeCode);
  return (
    typedShare +
    (isCapital ? CAPITAL_SCORE : 0) +
    (SCORE_BY_KIND[candidate.kind] ?? 0) +
    (hasFullName(candidate, terms) ? FULL_NAME_SCORE : 0) +
    (candidate.isActive ? COVERED_SCORE : 0) +
    (streetType && streetType === findStreetType(candidate.name) ? SAME_STREET_TYPE_SCORE : 0) -
    Math.log10(1 + distanceKm)
  );
}

/** In "Cerqueira César, São Paulo - SP", the code makes "São Paulo" the city and not the state. */
function hasPlausibleCity({ city }: Candidate, text: string): boolean {
  const capital = normalizeName(text).match(/(sao paulo|rio de janeiro) (sp|rj)$/)?.[1];
  return !capital || capital === normalizeName(city);
}

/** Drops accidental matches: "sao paulo" matches Rua São Bento through the name of its city. */
function selectClosestMatches(candidates: Candidate[], terms: QueryTerm[]): Candidate[] {
  const closeMatches = candidates.filter(
    (candidate) =>
      hasFullName(candidate, terms) || terms.every((term) => isInName(candidate, term)),
  );
  if (closeMatches.length > 0) return closeMatches;
  return candidates.filter((candidate) =>
    terms.slice(0, 1).every((term) => isInName(candidate, term)),
  );
}

export function rankCandidates(
  candidates: Candidate[],
  text: string,
  terms: QueryTerm[],
  filter: CandidateFilter,
): Candidate[] {
  const plausibleCandidates = candidates.filter((candidate) => hasPlausibleCity(candidate, text));
  return selectClosestMatches(plausibleCandidates, terms)
    .map((candidate) => ({ ...candidate, score: calculateScore(candidate, text, terms, filter) }))
    .sort((first, second) => second.score - first.score || first.id - second.id);
}

/** Returns the places that `text` names, best first. It allows for a typo only if nothing matches. */
export async function matchPlaces(
  context: AppContext,
  text: string,
  filter: CandidateFilter,
): Promise<Candidate[]> {
  const matchTerms = async (terms: QueryTerm[]): Promise<Candidate[]> =>
    rankCandidates(await findCandidates(context, terms, filter), text, terms, filter);

  const typedTerms = buildQueryTerms(text);
  const matches = await matchTerms(typedTerms);
  if (matches.length > 0 || typedTerms.length === 0) return matches;
  return matchTerms(await addCorrections(context, typedTerms));
}
