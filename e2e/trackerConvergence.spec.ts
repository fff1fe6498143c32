import { randomUUID } from 'node:crypto';

import { expect, test, type APIRequestContext, type APIResponse } from '@playwright/test';
import * as fc from 'fast-check';

import { TrackerStorage, type KeyValueStore } from '@/stores/tracker/storage';
import { TrackerClient } from '@/stores/tracker/TrackerClient';
import { listAllowedStatuses, type ApplicationVersion } from '@/utils/tracker/application';
import { listApplications } from '@/utils/tracker/selectors';

import { createAccount } from './support/accounts';
import { fetchApplications } from './support/applications';

type Network = 'connected' | 'disconnected' | 'losing-replies';

/** What the devices share: the server, a clock, and the last edit made to each application. */
type Scenario = { api: APIRequestContext; time: number; lastEdits: Map<string, ApplicationVersion> };

function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** The app's real tracker client, talking to the real server over a network that can fail. */
class Device {
  network: Network = 'connected';
  private readonly store = createMemoryStore();
  private client: TrackerClient;
  private runningSync: Promise<unknown> = Promise.resolve();

  constructor(private readonly scenario: Scenario) {
    this.client = this.createClient();
  }

  listShown() {
    return listApplications(this.client.store.getState());
  }

  add() {
    this.recordEdit(this.client.add({ company: 'Northbank', title: 'Analyst' }));
  }

  edit(choice: number) {
    for (const { id, status } of this.pickApplication(choice)) {
      const statuses = listAllowedStatuses(status);
      const rounds = [
        { id: randomUUID(), type: 'Phone', date: '2030-01-01T10:00:00Z', outcome: 'pending' as const },
      ];
      this.client.edit(id, { notes: randomUUID(), status: statuses[choice % statuses.length], rounds });
      this.recordEdit(id);
    }
  }

  remove(choice: number) {
    for (const { id } of this.pickApplication(choice)) {
      this.client.remove(id);
      this.recordEdit(id);
    }
  }

  /** Not awaiting the result lets later steps run during the sync. */
  startSync() {
    this.runningSync = this.client.sync().catch(() => undefined);
    return this.runningSync;
  }

  async restart() {
    await this.runningSync;
    await new Promise(setImmediate);
    this.client = this.createClient();
    await this.client.load();
  }

  private pickApplication(choice: number) {
    const applications = this.listShown();
    return applications.filter((_, index) => index === choice % applications.length);
  }

  private recordEdit(id: string) {
    this.scenario.lastEdits.set(id, this.client.store.getState().pending[id]!);
  }

  private async sendRequest<Reply>(send: () => Promise<APIResponse>): Promise<Reply> {
    if (this.network === 'disconnected') throw new Error('The request was not sent.');
    const response = await send();
    if (this.network === 'losing-replies') throw new Error('The reply was lost.');
    return (await response.json()) as Reply;
  }

  private createClient() {
    const { api } = this.scenario;
    return new TrackerClient({
      storage: new TrackerStorage(this.store, 'tracker'),
      sendChanges: (items) => this.sendRequest(() => api.put('/applications', { data: { items } })),
      fetchChanges: (afterRevision) =>
        this.sendRequest(() => api.get('/applications/changes', { params: { afterRevision, limit: 2 } })),
      isActive: () => true,
      generateId: randomUUID,
      getTime: () => (this.scenario.time += 1000),
      onRejected: () => undefined,
      onStorageError: () => undefined,
    });
  }
}

const ACTIONS = {
  add: (device: Device) => device.add(),
  edit: (device: Device, choice: number) => device.edit(choice),
  remove: (device: Device, choice: number) => device.remove(choice),
  sync: (device: Device) => device.startSync(),
  syncInBackground: (device: Device) => void device.startSync(),
  restart: (device: Device) => device.restart(),
  connect: (device: Device) => (device.network = 'connected'),
  disconnect: (device: Device) => (device.network = 'disconnected'),
  loseReplies: (device: Device) => (device.network = 'losing-replies'),
};

// Repeated names make edits and syncs more frequent than faults.
const ACTION_NAMES = [
  ...Object.keys(ACTIONS),
  'edit',
  'edit',
  'edit',
  'sync',
  'sync',
  'connect',
] as (keyof typeof ACTIONS)[];

const stepsArbitrary = fc.array(
  fc.record({
    deviceIndex: fc.constantFrom(0 as const, 1 as const),
    action: fc.constantFrom(...ACTION_NAMES),
    choice: fc.nat(30),
  }),
  { minLength: 40, maxLength: 60 },
);

function summarizeApplications(applications: ApplicationVersion[]) {
  return Object.fromEntries(
    applications.map(({ id, status, notes, rounds }) => [
      id,
      { status, notes, roundIds: rounds.map((round) => round.id) },
    ]),
  );
}

test('after random edits, faults and retries, two devices and the server hold the last edit of everything', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { api } = await createAccount({ isVerified: false });
    const scenario: Scenario = { api, time: Date.parse('2025-01-01T00:00:00Z'), lastEdits: new Map() };
    const devices = [new Device(scenario), new Device(scenario)] as const;
    await Promise.all(devices.map((device) => device.restart()));

    for (const { deviceIndex, action, choice } of steps) await ACTIONS[action](devices[deviceIndex], choice);
    for (const device of [...devices, ...devices]) {
      device.network = 'connected';
      await device.startSync();
    }

    const expected = summarizeApplications(
      [...scenario.lastEdits.values()].filter(({ deletedAt }) => !deletedAt),
    );
    expect(summarizeApplications(await fetchApplications(api))).toEqual(expected);
    expect(devices.map((device) => summarizeApplications(device.listShown()))).toEqual([expected, expected]);
  });

  await fc.assert(property, { seed: 20270110, numRuns: 15, endOnFailure: true });
});
