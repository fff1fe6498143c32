import * as fc from 'fast-check';

import type { SponsorFilters } from '@/api/sponsors';
import { isWithinOneEdit, splitCompanyName } from '@/utils/sponsors/companyNames';
import { forEachInSlices } from '@/utils/sponsors/forEachInSlices';
import { buildRegisterIndex } from '@/utils/sponsors/registerIndex';
import { searchRegister } from '@/utils/sponsors/registerSearch';

import nameVectors from '../../server/tests/vectors/company_names.json';
import { buildSponsor, SNAPSHOT } from '../support/sponsorFixtures';

async function searchSnapshot(filters: Partial<SponsorFilters>, limit = 10) {
  return searchRegister(
    await buildRegisterIndex(SNAPSHOT),
    { q: '', town: '', route: '', ...filters },
    limit,
  );
}

async function searchNames(filters: Partial<SponsorFilters>, limit?: number) {
  return (await searchSnapshot(filters, limit)).map((sponsor) => sponsor.name);
}

test.each(nameVectors)('$name has the same company key as on the server', ({ name, key }) => {
  expect(splitCompanyName(name).join(' ')).toBe(key);
});

test.each([
  ...['ACME ANALYTICS LIMITED', 'acme-analytics', 'acmeanalytics', 'analytics', 'analytics acme'],
  ...['acme ana', 'Acme Analytics Lim', 'Acme Analytics Limted', 'amce analytics', 'analitics'],
])('the query "%s" finds the organisation first', async (q) => {
  expect((await searchNames({ q }))[0]).toBe('Acme Analytics Ltd');
});

test('an exact match precedes a prefix match and a word match', async () => {
  expect(await searchNames({ q: 'acme' })).toEqual(['Acme Limited', 'Acme Analytics Ltd', 'A1 Acme Arts']);
});

test('a large employer precedes other prefix matches and is listed once', async () => {
  expect(await searchNames({ q: 'tes' })).toEqual(['Tesco Stores Limited', 'Tes Builders Ltd']);
});

test('an empty query lists large employers first', async () => {
  expect(await searchNames({}, 2)).toEqual(['Tesco Stores Limited', 'A1 Acme Arts']);
});

test('a trading name finds the registered name', async () => {
  expect(await searchNames({ q: 'juniper' })).toEqual(['Saffron Row Ltd T/A Juniper Rooms']);
});

test('the town filter matches whole words', async () => {
  expect(await searchNames({ town: 'LONDON' })).toEqual(['Acme Limited']);
});

test('the route filter keeps holders of the route', async () => {
  expect(await searchNames({ q: 'acme', route: 'Creative Worker' })).toEqual(['A1 Acme Arts']);
});

test('a company in two towns is shown in the filtered town', async () => {
  expect(await searchSnapshot({ town: 'york' })).toEqual([
    buildSponsor({
      town: 'York',
      county: null,
      otherTowns: ['Leeds'],
      routes: ['Skilled Worker', 'Scale-up'],
    }),
  ]);
});

test('the limit counts organisations, not their names', async () => {
  expect(await searchNames({}, 5)).toHaveLength(5);
});

test.each(['%', 'Ltd', 'zzzzzz'])('the query "%s" finds nothing', async (q) => {
  expect(await searchNames({ q })).toEqual([]);
});

test('any insertion is within one edit, and two are not', () => {
  const property = fc.property(fc.stringMatching(/^[a-c]{0,8}$/), fc.nat(8), (word, index) => {
    const editedWord = `${word.slice(0, index)}x${word.slice(index)}`;
    expect([isWithinOneEdit(word, editedWord), isWithinOneEdit(editedWord, word)]).toEqual([true, true]);
    expect(isWithinOneEdit(`y${word}`, `z${editedWord}`)).toBe(false);
  });

  fc.assert(property, { seed: 1 });
});

describe('a long scan', () => {
  const spendFrame = () => jest.setSystemTime(Date.now() + 16);

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('returns to the event loop between slices', async () => {
    const visit = jest.fn(spendFrame);

    const scan = forEachInSlices([1, 2, 3], visit);
    const synchronousVisitCount = visit.mock.calls.length;
    await jest.runAllTimersAsync();
    await scan;

    expect([synchronousVisitCount, visit.mock.calls.length]).toEqual([1, 3]);
  });

  test('stops when a newer search aborts it', async () => {
    const controller = new AbortController();
    const assertion = expect(forEachInSlices([1, 2], spendFrame, controller.signal)).rejects.toThrow(
      'aborted',
    );

    controller.abort();
    await jest.runAllTimersAsync();

    await assertion;
  });
});
