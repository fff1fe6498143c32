import { createStore } from 'zustand/vanilla';

import { ApiError } from '@/api/ApiError';
import type { Schemas } from '@/api/types';

import {
  EMPTY_CONTENT,
  type ApplicationContent,
  type ApplicationVersion,
  type Change,
} from '@/utils/tracker/application';
import { EMPTY_DATA, type TrackerData, type TrackerStorage } from './storage';

// Fifty applications with the longest notes and rounds stay under the server's 2 MB body limit.
const BATCH_SIZE = 50;

export type TrackerState = TrackerData & { isLoaded: boolean };

type TrackerDependencies = {
  storage: TrackerStorage;
  sendChanges(changes: Change[]): Promise<Schemas['ApplicationBatchResponse']>;
  fetchChanges(afterRevision: number): Promise<Schemas['ApplicationChangesResponse']>;
  /** False once this client's user has signed out. The client then sends and stores nothing. */
  isActive(): boolean;
  generateId(): string;
  getTime(): number;
  onRejected(change: Change, message: string): void;
  onStorageError(): void;
};

function mergeServerVersions(
  synced: TrackerData['synced'],
  versions: ApplicationVersion[],
): TrackerData['synced'] {
  const merged = { ...synced };
  for (const version of versions) {
    if (version.deletedAt) delete merged[version.id];
    else merged[version.id] = version;
  }
  return merged;
}

function isInvalidRequest(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && (error.code === 'invalid_request' || error.code === 'payload_too_large')
  );
}

/** One user's applications on this device. Edits apply at once, and are queued until `sync` delivers them. */
export class TrackerClient {
  readonly store = createStore<TrackerState>(() => ({ ...EMPTY_DATA, isLoaded: false }));
  private loading: Promise<void> | undefined;
  private lastSync: Promise<unknown> = Promise.resolve();

  constructor(private readonly dependencies: TrackerDependencies) {}

  load(): Promise<void> {
    this.loading ??= this.dependencies.storage.load().then(
      // An edit made while loading is newer than anything stored.
      (data) =>
        this.update(({ pending }) => ({ ...data, pending: { ...data.pending, ...pending }, isLoaded: true })),
      (error: unknown) => {
        this.loading = undefined;
        throw error;
      },
    );
    return this.loading;
  }

  /** Returns the new application's id. */
  add(content: Partial<ApplicationContent>): string {
    const id = this.dependencies.generateId();
    this.enqueue(id, { ...EMPTY_CONTENT, ...content }, false);
    return id;
  }

  edit(id: string, changes: Partial<ApplicationContent>): void {
    const current = this.findVersion(id);
    if (current && !current.deletedAt) this.enqueue(id, { ...current, ...changes }, false);
  }

  remove(id: string): void {
    this.enqueue(id, EMPTY_CONTENT, true);
  }

  /** Sends the queue, then fetches other devices' changes. Calls run one at a time, so replies apply in order. */
  sync(): Promise<void> {
    const sync = this.lastSync.then(async () => {
      await this.load();
      await this.pushChanges();
      await this.pullChanges();
    });
    this.lastSync = sync.catch(() => undefined);
    return sync;
  }

  private findVersion(id: string): ApplicationVersion | undefined {
    const { pending, synced } = this.store.getState();
    return pending[id] ?? synced[id];
  }

  private enqueue(id: string, content: ApplicationContent, isDeletion: boolean): void {
    const current = this.findVersion(id);
    // An edit always follows the version it was made on, even when this device's clock is behind.
    const earliestTime = current ? Date.parse(current.updatedAt) + 1 : 0;
    const updatedAt = new Date(Math.max(this.dependencies.getTime(), earliestTime)).toISOString();
    const change: Change = {
      ...content,
      id,
      updatedAt,
      deletedAt: isDeletion ? updatedAt : null,
      previousStatus: current?.status ?? 'saved',
      changeId: this.dependencies.generateId(),
    };
    this.update(({ pending, synced }) => ({
      pending: { ...pending, [id]: change },
      synced: isDeletion ? mergeServerVersions(synced, [change]) : synced,
    }));
  }

  private update(getChanges: (state: TrackerState) => Partial<TrackerState>): void {
    if (!this.dependencies.isActive()) return;
    this.store.setState(getChanges);
    const state = this.store.getState();
    if (state.isLoaded) this.dependencies.storage.save(state).catch(this.dependencies.onStorageError);
  }

  private async pushChanges(): Promise<void> {
    const changes = Object.values(this.store.getState().pending);
    for (let index = 0; index < changes.length; index += BATCH_SIZE) {
      await this.pushBatch(changes.slice(index, index + BATCH_SIZE));
    }
  }

  private async pushBatch(changes: Change[]): Promise<void> {
    if (!this.dependencies.isActive()) return;
    try {
      this.acknowledge(changes, await this.dependencies.sendChanges(changes));
    } catch (error) {
      if (!isInvalidRequest(error)) throw error;
      // One malformed item fails its whole request, so the items are sent singly to find it.
      if (changes.length > 1) {
        for (const change of changes) await this.pushBatch([change]);
      } else {
        const rejected = changes.map(({ id }) => ({
          id,
          code: 'invalid_request' as const,
          message: error.message,
        }));
        this.acknowledge(changes, { items: [], rejected });
      }
    }
  }

  private acknowledge(changes: Change[], { items, rejected }: Schemas['ApplicationBatchResponse']): void {
    const pending = { ...this.store.getState().pending };
    for (const change of changes) {
      // An edit made during the request has another changeId and stays queued.
      if (pending[change.id]?.changeId === change.changeId) delete pending[change.id];
      const rejection = rejected.find(({ id }) => id === change.id);
      if (rejection) this.dependencies.onRejected(change, rejection.message);
    }
    this.update(({ synced }) => ({ pending, synced: mergeServerVersions(synced, items) }));
  }

  private async pullChanges(): Promise<void> {
    let hasMore = true;
    while (hasMore && this.dependencies.isActive()) {
      const afterRevision = this.store.getState().revision ?? 0;
      const page = await this.dependencies.fetchChanges(afterRevision);
      this.update(({ synced }) => ({
        synced: page.items.length > 0 ? mergeServerVersions(synced, page.items) : synced,
        revision: page.items.at(-1)?.revision ?? afterRevision,
      }));
      hasMore = page.hasMore;
    }
  }
}
