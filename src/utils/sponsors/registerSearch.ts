/** Searches the saved register in the same tiers as the server's `sponsor_search.py`. */

import type { SponsorFilters, SponsorResult } from '@/api/sponsors';

import { isWithinOneEdit, LEGAL_SUFFIXES, splitCompanyName, splitWords } from './companyNames';
import { forEachInSlices } from './forEachInSlices';
import type { IndexEntry, Location, Organisation, RegisterIndex } from './registerIndex';

const MIN_DIRECT_RESULT_COUNT = 5;
const MIN_TYPO_QUERY_LENGTH = 4;

// A rank is a tier plus a relevance, which stays below the step between tiers.
const TIER_RANKS = { exact: 0, prefix: 10_000, words: 20_000 };
const SMALL_EMPLOYER_RANK = 5000;

/** Lower is better; undefined is no match. */
type Ranker = (entry: IndexEntry) => number | undefined;

export async function searchRegister(
  index: RegisterIndex,
  filters: SponsorFilters,
  limit: number,
  signal?: AbortSignal,
): Promise<SponsorResult[]> {
  const isInTown = buildTownPredicate(filters.town);
  const passesFilters = ({ licence, locations }: Organisation) =>
    (!filters.route || licence.routes.includes(filters.route)) && (!filters.town || locations.some(isInTown));

  async function findMatches(rankEntry: Ranker): Promise<IndexEntry[]> {
    // Grouping by rank avoids a sort, which could not be split into time slices.
    const entriesByRank = new Map<number, IndexEntry[]>();
    const scanBlock = (block: IndexEntry[]) => {
      for (const entry of block) {
        const rank = rankEntry(entry);
        if (rank === undefined) continue;
        const entries = entriesByRank.get(rank) ?? [];
        // An organisation's names are adjacent, so this keeps one entry for it in each group.
        const isNew = entries.length < limit && entries.at(-1)?.organisation !== entry.organisation;
        if (isNew && passesFilters(entry.organisation)) entries.push(entry);
        entriesByRank.set(rank, entries);
      }
    };
    await forEachInSlices(index.blocks, scanBlock, signal);
    return [...entriesByRank].sort(([first], [second]) => first - second).flatMap(([, entries]) => entries);
  }

  const entries = filters.q ? await matchQuery(filters.q, findMatches) : await findMatches(getSizeRank);
  return listOrganisations(entries)
    .slice(0, limit)
    .map((organisation) => buildResult(organisation, isInTown));
}

async function matchQuery(
  query: string,
  findMatches: (ranker: Ranker) => Promise<IndexEntry[]>,
): Promise<IndexEntry[]> {
  const words = splitCompanyName(query);
  if (words.length === 0) return [];
  const searchKey = words.join('');
  const directMatches = await findMatches(buildDirectRanker(words));
  const hasExactMatch = directMatches[0]?.searchKey === searchKey;
  if (hasExactMatch || listOrganisations(directMatches).length >= MIN_DIRECT_RESULT_COUNT)
    return directMatches;

  const typoMatches =
    searchKey.length >= MIN_TYPO_QUERY_LENGTH ? await findMatches(buildTypoRanker(words)) : [];
  const shouldDropSuffix = typoMatches.length === 0 && endsWithIncompleteSuffix(words);
  const looseMatches = shouldDropSuffix
    ? await findMatches(buildDirectRanker(words.slice(0, -1)))
    : typoMatches;
  return [...directMatches, ...looseMatches];
}

function buildDirectRanker(words: string[]): Ranker {
  const searchKey = words.join('');
  // The last word may be unfinished.
  const patterns = words.map((word, index) => (index === words.length - 1 ? ` ${word}` : ` ${word} `));
  return (entry) => {
    if (entry.searchKey.startsWith(searchKey)) {
      return (entry.searchKey === searchKey ? TIER_RANKS.exact : TIER_RANKS.prefix) + getRelevance(entry);
    }
    const hasAllWords = patterns.every((pattern) => entry.words.includes(pattern));
    return hasAllWords ? TIER_RANKS.words + getRelevance(entry) : undefined;
  };
}

function buildTypoRanker(words: string[]): Ranker {
  const searchKey = words.join('');
  return (entry) => {
    if (isWithinOneEdit(searchKey, entry.searchKey)) return TIER_RANKS.exact + getRelevance(entry);
    const nameWords = entry.words.trim().split(' ');
    const hasAllWords = words.every(
      (word, index) =>
        nameWords.some((nameWord) => isWithinOneEdit(word, nameWord)) ||
        (index === words.length - 1 && entry.words.includes(` ${word}`)),
    );
    return hasAllWords ? TIER_RANKS.words + getRelevance(entry) : undefined;
  };
}

function getSizeRank({ organisation }: IndexEntry): number {
  return organisation.licence.isLargeEmployer ? 0 : SMALL_EMPLOYER_RANK;
}

function getRelevance(entry: IndexEntry): number {
  return getSizeRank(entry) + entry.searchKey.length;
}

function endsWithIncompleteSuffix(words: string[]): boolean {
  const lastWord = words.at(-1) ?? '';
  const isSuffix = (suffix: string) => suffix.startsWith(lastWord) || isWithinOneEdit(suffix, lastWord);
  return words.length > 1 && LEGAL_SUFFIXES.some(isSuffix);
}

function listOrganisations(entries: IndexEntry[]): Organisation[] {
  return [...new Set(entries.map((entry) => entry.organisation))];
}

function buildTownPredicate(town: string): (location: Location) => boolean {
  const townWords = splitWords(town);
  const results = new Map<Location, boolean>();
  return (location) => {
    const isMatch =
      results.get(location) ?? townWords.every((word) => splitWords(location[0]).includes(word));
    results.set(location, isMatch);
    return isMatch;
  };
}

function buildResult(
  { name, licence, locations }: Organisation,
  isInTown: (location: Location) => boolean,
): SponsorResult {
  const shownLocation = locations.find(isInTown);
  const [town, county] = shownLocation ?? ['', null];
  const otherTowns = locations.filter((location) => location !== shownLocation).map(([other]) => other);
  const { routes, typeRating, standing } = licence;
  return { name, town, county, otherTowns, routes, typeRating, standing, openRoleCount: 0 };
}
