import AsyncStorage from '@react-native-async-storage/async-storage';

import { getSession, setSession } from '@/stores/session';
import { useToastStore } from '@/stores/toast';
import { createTrackerClient } from '@/stores/tracker';
import type { TrackerClient } from '@/stores/tracker/TrackerClient';
import { listApplications } from '@/utils/tracker/selectors';

import { buildUser, OTHER_USER_ID, USER_ID } from '../support/accountFixtures';
import {
  acceptChanges,
  APPLICATION_ID,
  buildApplication,
  listSentChanges,
  readChanges,
  serveApplications,
} from '../support/applicationFixtures';
import { server } from '../support/standInServer';

const CONTENT = { company: 'Northbank', title: 'Analyst' };

function waitForWrites() {
  return new Promise((resolve) => setTimeout(resolve));
}

async function startClient(userId = USER_ID) {
  await waitForWrites();
  setSession({ token: `token-${userId}`, user: buildUser({ id: userId }) });
  const client = createTrackerClient(userId);
  await client.load();
  return client;
}

async function startSyncedClient(application = buildApplication()) {
  serveApplications([application]);
  const client = await startClient();
  await client.sync();
  return client;
}

function listShown(client: TrackerClient) {
  return listApplications(client.store.getState());
}

test('an edit shows at once, marked as waiting', async () => {
  const client = await startClient();

  client.add(CONTENT);

  expect(listShown(client)).toMatchObject([{ ...CONTENT, isPending: true }]);
});

test('a queued edit survives a restart', async () => {
  (await startClient()).add(CONTENT);

  const restartedClient = await startClient();

  expect(listShown(restartedClient)).toMatchObject([{ ...CONTENT, isPending: true }]);
});

test('synced applications are readable after a restart with no network', async () => {
  await startSyncedClient();
  server.reset();

  expect(listShown(await startClient())).toMatchObject([{ id: APPLICATION_ID, isPending: false }]);
});

test('a retry after a lost reply repeats the same change', async () => {
  const client = await startSyncedClient();
  client.add(CONTENT);
  server.dropConnection('put', '/applications', { isOnce: true });
  await expect(client.sync()).rejects.toThrow();

  await client.sync();

  const [firstAttempt, secondAttempt] = listSentChanges();
  expect(secondAttempt).toEqual(firstAttempt);
});

test('an edit made during a sync is kept', async () => {
  const client = await startSyncedClient();
  client.edit(APPLICATION_ID, { notes: 'first' });
  server.reply('put', '/applications', ({ body }) => {
    client.edit(APPLICATION_ID, { notes: 'second' });
    return acceptChanges(readChanges(body));
  });

  await client.sync();

  expect(listShown(client)).toMatchObject([{ notes: 'second', isPending: true }]);
});

test('an offer made offline is sent with the status that preceded it', async () => {
  const client = await startSyncedClient();
  client.edit(APPLICATION_ID, { status: 'applied' });
  client.edit(APPLICATION_ID, { status: 'offer' });

  await client.sync();

  expect(listSentChanges()).toMatchObject([{ status: 'offer', previousStatus: 'applied' }]);
});

test('an edit is dated after the version it changes when the device clock is behind', async () => {
  const client = await startSyncedClient(buildApplication({ updatedAt: '2999-01-01T00:00:00Z' }));
  client.edit(APPLICATION_ID, { notes: 'later' });

  await client.sync();

  expect(listSentChanges()).toMatchObject([{ updatedAt: '2999-01-01T00:00:00.001Z' }]);
});

test('a queued deletion keeps no content on the device', async () => {
  const client = await startSyncedClient(buildApplication({ notes: 'secret' }));

  client.remove(APPLICATION_ID);
  await waitForWrites();

  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    'secret',
  );
});

test('a rejected item leaves the queue and the user is told', async () => {
  const client = await startSyncedClient();
  const id = client.add(CONTENT);
  server.reply('put', '/applications', {
    items: [],
    rejected: [{ id, code: 'invalid_transition', message: 'Not allowed.' }],
  });

  await client.sync();

  expect(client.store.getState().pending).toEqual({});
  expect(useToastStore.getState().toast?.message).toBe("Your change to Northbank wasn't saved. Not allowed.");
});

test('a malformed item does not block the rest of its batch', async () => {
  const client = await startSyncedClient();
  client.add({ ...CONTENT, title: 'Malformed' });
  client.add({ ...CONTENT, title: 'Valid' });
  // The first reply refuses the batch, and the second refuses the malformed item alone.
  server.replyWithError('put', '/applications', 422, { code: 'invalid_request' }, { isOnce: true });
  server.replyWithError('put', '/applications', 422, { code: 'invalid_request' }, { isOnce: true });

  await client.sync();

  expect(listShown(client)).toMatchObject([{ title: 'Valid', isPending: false }, { id: APPLICATION_ID }]);
});

test('a failed write to the device is reported', async () => {
  const client = await startClient();
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk full'));

  client.add(CONTENT);
  await waitForWrites();

  expect(useToastStore.getState().toast?.message).toMatch(/couldn't save that on this device/);
});

describe('after a 401', () => {
  let expiredClient: TrackerClient;

  beforeEach(async () => {
    expiredClient = await startClient();
    expiredClient.add(CONTENT);
    server.replyWithError('put', '/applications', 401, { code: 'unauthorized' });
    await expiredClient.sync().catch(() => undefined);
    server.reset();
    serveApplications();
  });

  test('the session is cleared', () => {
    expect(getSession()).toBeNull();
  });

  test('the queue is never sent as another user', async () => {
    const otherClient = await startClient(OTHER_USER_ID);

    await Promise.all([expiredClient.sync(), otherClient.sync()]);

    expect(listSentChanges()).toEqual([]);
  });

  test('the queue is sent when the same user signs in again', async () => {
    await (await startClient()).sync();

    expect(listSentChanges()).toMatchObject([CONTENT]);
  });
});
