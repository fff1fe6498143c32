import { array, object, string } from 'yup';

import { STATUSES, type ApplicationVersion, type Change } from '@/utils/tracker/application';

/** The part of AsyncStorage that the tracker uses. */
export type KeyValueStore = {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
};

export type TrackerData = {
  /** The server's version of each application. */
  synced: Record<string, ApplicationVersion>;
  /** The queue: the latest unsent edit of each application. */
  pending: Record<string, Change>;
  /** The highest server revision fetched. Null before the first fetch. */
  revision: number | null;
};

export const EMPTY_DATA: TrackerData = { synced: {}, pending: {}, revision: null };

const versionSchema = object({
  id: string().required(),
  company: string().defined(),
  title: string().defined(),
  status: string().oneOf(STATUSES).required(),
  updatedAt: string().required(),
  rounds: array().required(),
}).strict();

function parseVersion<Version extends ApplicationVersion>(key: string, json: string): Version[] {
  try {
    const version: Version = JSON.parse(json);
    versionSchema.validateSync(version);
    return [version];
  } catch {
    console.warn(`Stored value key=${key} is not an application and was ignored.`);
    return [];
  }
}

/**
 * Stores each application under its own key, so that an edit writes one small value and no value nears
 * Android's 2 MB limit.
 */
export class TrackerStorage {
  private storedData = EMPTY_DATA;
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly store: KeyValueStore,
    private readonly keyPrefix: string,
  ) {}

  async load(): Promise<TrackerData> {
    const keys = (await this.store.getAllKeys()).filter((key) => key.startsWith(this.keyPrefix));
    const entries = await this.store.multiGet(keys);
    const readGroup = <Version extends ApplicationVersion>(group: string) =>
      Object.fromEntries(
        entries
          .flatMap(([key, json]) =>
            json && key.startsWith(this.buildKey(group)) ? parseVersion<Version>(key, json) : [],
          )
          .map((version) => [version.id, version]),
      );
    const revisionText = entries.find(([key]) => key === this.buildKey('revision'))?.[1];
    this.storedData = {
      synced: readGroup('synced'),
      pending: readGroup<Change>('pending'),
      revision: revisionText ? Number(revisionText) : null,
    };
    return this.storedData;
  }

  /** Writes what differs from the last successful write, so a failed write is repeated by the next one. */
  save(data: TrackerData): Promise<void> {
    const write = this.lastWrite.then(() => this.writeDifferences(data));
    this.lastWrite = write.catch(() => undefined);
    return write;
  }

  private buildKey(group: string, id = ''): string {
    return `${this.keyPrefix}:${group}:${id}`;
  }

  private async writeDifferences(data: TrackerData): Promise<void> {
    const entries: [string, string][] = [];
    const removedKeys: string[] = [];
    for (const group of ['pending', 'synced'] as const) {
      for (const [id, version] of Object.entries(data[group])) {
        if (version !== this.storedData[group][id])
          entries.push([this.buildKey(group, id), JSON.stringify(version)]);
      }
      for (const id of Object.keys(this.storedData[group])) {
        if (!(id in data[group])) removedKeys.push(this.buildKey(group, id));
      }
    }
    // In this order, an interruption at worst repeats a send or a fetch.
    if (entries.length > 0) await this.store.multiSet(entries);
    if (removedKeys.length > 0) await this.store.multiRemove(removedKeys);
    if (data.revision !== this.storedData.revision) {
      await this.store.multiSet([[this.buildKey('revision'), String(data.revision)]]);
    }
    this.storedData = data;
  }
}
