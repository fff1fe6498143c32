import { Paths } from 'expo-file-system';
import { screen } from 'expo-router/testing-library';

import type { SponsorResult } from '@/api/sponsors';
import type { Schemas } from '@/api/types';
import { readSavedRegisterInfo, saveRegister } from '@/utils/sponsors/savedRegister';

import { advanceTime, fillField, pressControl, renderApp, setOnline } from '../support/renderApp';
import { buildRole, buildRoleDetail, ROLE_ID } from '../support/roleFixtures';
import { buildRegisterInfo, buildSponsor, buildSponsorCheck, SNAPSHOT } from '../support/sponsorFixtures';
import { server } from '../support/standInServer';

const DETAIL_PATH = '/sponsors/detail?name=Acme%20Analytics%20Ltd&town=Leeds';

function replyWithResults(items: SponsorResult[]) {
  server.reply('get', '/sponsors', { items, nextCursor: null, registerDate: '2026-12-28' });
}

async function typeQuery(text: string) {
  await fillField('Name or trading name', text);
  await advanceTime(300);
}

beforeEach(() => {
  Paths.document.list().forEach((file) => file.delete());
  server.reply('get', '/sponsors/register', buildRegisterInfo());
  server.reply('get', '/sponsors/snapshot', SNAPSHOT);
  replyWithResults([buildSponsor()]);
});

describe('search', () => {
  test('the typed name and the chosen route are sent to the server', async () => {
    await renderApp('/sponsors');

    await typeQuery('ACME LTD ');
    await pressControl('Any route');
    await pressControl('Creative Worker', 'radio');

    const params = server.getRequests('get', '/sponsors').at(-1)?.params;
    expect(params).toMatchObject({ q: 'ACME LTD', route: 'Creative Worker' });
  });

  test.each([
    [{ typeRating: 'B rating', standing: 'b_rated' }, "Can't sponsor new workers"],
    [{ routes: ['Charity Worker'], standing: 'not_found' }, 'No Skilled Worker licence'],
    [{ openRoleCount: 2 }, '2 open roles'],
  ] satisfies [Partial<SponsorResult>, string][])('a card for %j says "%s"', async (overrides, text) => {
    replyWithResults([buildSponsor(overrides)]);

    await renderApp('/sponsors');

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test('a query with no results differs from a missing register', async () => {
    replyWithResults([]);

    await renderApp('/sponsors?q=nobody');

    expect(await screen.findByText('No sponsors found')).toBeOnTheScreen();
  });

  test('a missing register is explained', async () => {
    server.replyWithError('get', '/sponsors/register', 404, { code: 'not_found' });
    replyWithResults([]);

    await renderApp('/sponsors?q=acme');

    expect(await screen.findByText("The register isn't available")).toBeOnTheScreen();
  });
});

describe('the saved register', () => {
  test('is searchable offline after one visit', async () => {
    await renderApp('/sponsors');
    await screen.findByText(/saved for offline/);

    await setOnline(false);
    await typeQuery('juniper');

    expect(await screen.findByText('Saffron Row Ltd T/A Juniper Rooms')).toBeOnTheScreen();
  });

  test.each([
    ['first', 0],
    ['older', 1],
  ])('at version "%s" is downloaded %i more times', async (version, expectedCount) => {
    await saveRegister(buildRegisterInfo({ version }), SNAPSHOT);

    await renderApp('/sponsors');
    await advanceTime(1000);

    expect(server.getRequests('get', '/sponsors/snapshot')).toHaveLength(expectedCount);
  });

  test('is kept when the download is not a snapshot', async () => {
    await saveRegister(buildRegisterInfo({ version: 'older' }), SNAPSHOT);
    server.reply('get', '/sponsors/snapshot', '<html>Sign in to the Wi-Fi</html>');

    await renderApp('/sponsors');

    expect(await screen.findByRole('button', { name: 'Save for offline' })).toBeOnTheScreen();
    expect((await readSavedRegisterInfo())?.version).toBe('older');
  });

  test('answers when the server fails', async () => {
    await saveRegister(buildRegisterInfo(), SNAPSHOT);
    server.replyWithError('get', '/sponsors', 503);

    await renderApp('/sponsors?q=tesco');

    expect(await screen.findByText('Tesco Stores Limited')).toBeOnTheScreen();
  });

  test('supplies the detail screen offline', async () => {
    await saveRegister(buildRegisterInfo(), SNAPSHOT);
    await setOnline(false);

    await renderApp(DETAIL_PATH);

    expect(await screen.findByText('Scale-up')).toBeOnTheScreen();
  });

  test('when absent leaves the offline state', async () => {
    await setOnline(false);

    await renderApp('/sponsors');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });
});

describe('detail', () => {
  test('an employer with no open roles can be added to the tracker', async () => {
    server.reply('get', '/sponsors/detail', {
      ...buildSponsor(),
      websiteUrl: null,
      hiringLocations: [],
      roles: [],
    });
    await renderApp(DETAIL_PATH);

    await pressControl('Add an application');

    expect(await screen.findByLabelText('Company')).toHaveDisplayValue('Acme Analytics Ltd');
  });

  test('a server failure shows the saved licence and says that the roles are missing', async () => {
    await saveRegister(buildRegisterInfo(), SNAPSHOT);
    server.dropConnection('get', '/sponsors/detail');

    await renderApp(DETAIL_PATH);

    expect(await screen.findByText("We couldn't load this employer's open roles.")).toBeOnTheScreen();
  });

  test('shows the company details and open roles', async () => {
    server.reply('get', '/sponsors/detail', {
      ...buildSponsor({ openRoleCount: 1 }),
      websiteUrl: 'https://www.example.com/',
      hiringLocations: ['Leeds'],
      roles: [buildRole()],
    });
    await renderApp('/sponsors');

    await pressControl(/^Acme Analytics Ltd/);

    expect(await screen.findByText('example.com')).toBeOnTheScreen();
    expect(screen.getByText('Graduate Data Analyst')).toBeOnTheScreen();
  });

  test('says when the organisation has left the register', async () => {
    server.replyWithError('get', '/sponsors/detail', 404, { code: 'not_found' });

    await renderApp(DETAIL_PATH);

    expect(await screen.findByText('Not on the register')).toBeOnTheScreen();
  });
});

describe("a role's sponsor check", () => {
  const charity = buildSponsor({ routes: ['Charity Worker'], standing: 'not_found' });

  test.each([
    ['a licence', {}, /Skilled Worker · A rating/],
    ['a B rating', { isBRated: true }, /can't sponsor new workers until/],
    ['other routes', { sponsorStatus: 'not_found', matches: [charity] }, /other routes only/],
    [
      'a possible match',
      { sponsorStatus: 'not_found', matches: [], possibleMatches: [charity] },
      /Possible matches/,
    ],
    ['a missing register', { sponsorStatus: 'unknown', matches: [] }, /can't check this employer/],
  ] satisfies [string, Partial<Schemas['SponsorCheckResponse']>, RegExp][])(
    'explains %s',
    async (_, overrides, text) => {
      server.reply('get', '/roles/{role_id}', buildRoleDetail());
      server.reply('get', '/sponsors/check', buildSponsorCheck(overrides));

      await renderApp(`/roles/${ROLE_ID}`);

      expect(await screen.findByText(text)).toBeOnTheScreen();
    },
  );
});
