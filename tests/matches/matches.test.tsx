import { addDays } from 'date-fns';
import { screen } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';

import type { Schemas } from '@/api/types';

import { advanceTime, fillField, pressControl, renderApp, setOnline } from '../support/renderApp';
import { buildRole, buildRoleDetail, ROLE_ID } from '../support/roleFixtures';
import { server } from '../support/standInServer';

async function renderMatches(items = [buildRole()], nextCursor: string | null = null) {
  server.reply('get', '/matches', { items, nextCursor });
  await renderApp('/matches');
}

async function renderRole(overrides: Partial<Schemas['RoleDetailResponse']> = {}) {
  server.reply('get', '/roles/{role_id}', buildRoleDetail(overrides));
  server.reply('get', '/sponsors/check', {
    sponsorStatus: 'licensed',
    isBRated: false,
    matches: [],
    possibleMatches: [],
    registerDate: '2026-12-28',
  });
  await renderApp(`/roles/${ROLE_ID}`);
}

function getLastQuery() {
  return server.getRequests('get', '/matches').at(-1)?.params;
}

describe('Matches', () => {
  test('a card names the role, its match, its sponsor status and its salary', async () => {
    await renderMatches();

    const name = /^Graduate Data Analyst, Acme Analytics, Leeds, 91% match, Sponsor check: Licensed, £44,000/;
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test.each<[Partial<Schemas['RoleResponse']>, string]>([
    [{ sponsorshipStatement: 'refused' }, 'Advert says no sponsorship'],
    [{ salaryShortfall: 'below_new_entrant_minimum' }, 'Pay under visa minimum'],
    [{ closesAt: addDays(new Date(), 5).toISOString() }, 'Closes in 5 days'],
  ])('a card with %j says "%s"', async (overrides, expected) => {
    await renderMatches([buildRole(overrides)]);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('a card opens its role', async () => {
    server.reply('get', '/roles/{role_id}', buildRoleDetail());
    await renderMatches();

    await pressControl(/^Graduate Data Analyst/);

    expect(await screen.findByText('Join a team of six.')).toBeOnTheScreen();
  });

  test('the three filters combine in one request', async () => {
    await renderMatches();

    await pressControl('Sponsors only', 'checkbox');
    await pressControl('Anywhere');
    await pressControl('Leeds', 'radio');
    await fillField('Job title, skill or company', 'sql ');
    await advanceTime(300);

    expect(getLastQuery()).toMatchObject({ q: 'sql', location: 'Leeds', sponsorsOnly: true });
  });

  test('the next page is added below the first', async () => {
    const firstPage = { items: [buildRole()], nextCursor: 'next' };
    const secondPage = { items: [buildRole({ id: 'second', title: 'Insight Analyst' })], nextCursor: null };
    server.reply('get', '/matches', ({ params }) => (params.cursor ? secondPage : firstPage));

    await renderApp('/matches');

    expect(await screen.findByText('Insight Analyst')).toBeOnTheScreen();
    expect(screen.getByText('Graduate Data Analyst')).toBeOnTheScreen();
  });

  test('an empty catalogue points to the sponsor search', async () => {
    await renderMatches([]);

    expect(await screen.findByRole('button', { name: 'Search visa sponsors' })).toBeOnTheScreen();
  });

  test('a search with no results can be cleared', async () => {
    await renderMatches([]);
    await pressControl('Sponsors only', 'checkbox');

    await pressControl('Clear filters');

    expect(screen.getByRole('checkbox', { name: 'Sponsors only' })).not.toBeChecked();
  });

  test('a failed request offers Retry and is not drawn as empty', async () => {
    server.replyWithError('get', '/matches', 422);

    await renderApp('/matches');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByText('No open roles yet')).toBeNull();
  });

  test('going offline replaces the list with a notice', async () => {
    await renderMatches();

    await setOnline(false);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.queryByTestId('role-card')).toBeNull();
  });
});

describe('role detail', () => {
  test('matched and missing skills are told apart', async () => {
    await renderRole();

    expect(await screen.findByLabelText('You have: Python, Excel. Missing: SQL.')).toBeOnTheScreen();
  });

  test('before a CV no skill is called missing', async () => {
    await renderRole({ hasProfileSkills: false, matchedSkills: [] });

    expect(await screen.findByLabelText('Asks for: SQL.')).toBeOnTheScreen();
  });

  test('a refusal is quoted', async () => {
    await renderRole({ sponsorshipStatement: 'refused', sponsorshipQuote: 'We cannot sponsor.' });

    expect(await screen.findByText('“We cannot sponsor.”')).toBeOnTheScreen();
  });

  test('a salary under the minimum names the figures and their date', async () => {
    await renderRole({ salaryShortfall: 'below_general_minimum' });

    expect(await screen.findByText(/£41,700.*£33,400.*December 2025/)).toBeOnTheScreen();
  });

  test('a closed role says so', async () => {
    await renderRole({ isOpen: false });

    expect(await screen.findByText('This role has closed or been withdrawn.')).toBeOnTheScreen();
  });

  test("the advert's link opens in the browser", async () => {
    await renderRole();

    await pressControl('View the original advert');

    expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/jobs/1');
  });
});
