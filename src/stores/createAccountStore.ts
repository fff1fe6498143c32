import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { buildAccountKey } from '@/utils/accountStorage';

import { getSession, useSessionStore } from './session';
import { showStorageErrorToast } from './toast';

type AccountStoreOptions<Data> = {
  /** The storage key's suffix. It ends with a format version, such as `review-draft:v1`. */
  name: string;
  /** Checks stored data. A Yup schema fits. */
  schema: { validateSync: (value: unknown) => Data };
  initialData: Data;
};

/**
 * A small zustand store that is persisted per account and follows the signed-in user. It survives a 401,
 * so unsent work waits for the same user; signing out or deleting the account removes it.
 */
export function createAccountStore<Data>({ name, schema, initialData }: AccountStoreOptions<Data>) {
  const useStore = create(() => ({ data: initialData, isLoaded: false }));
  let currentUserId: string | undefined;

  async function readData(userId: string): Promise<Data> {
    try {
      const storedJson = await AsyncStorage.getItem(buildAccountKey(userId, name));
      return storedJson === null ? initialData : schema.validateSync(JSON.parse(storedJson));
    } catch (error) {
      console.warn(`Stored value name=${name} is unreadable and was ignored.`, error);
      return initialData;
    }
  }

  async function switchAccount(): Promise<void> {
    const userId = getSession()?.user.id;
    if (userId === currentUserId) return;
    currentUserId = userId;
    useStore.setState({ data: initialData, isLoaded: false });
    if (!userId) return;
    const data = await readData(userId);
    if (userId === currentUserId) useStore.setState({ data, isLoaded: true });
  }

  /** Applies `update` and stores the result. Before the stored data has loaded, it waits for it. */
  function updateData(update: (data: Data) => Data): void {
    if (!currentUserId) return;
    if (!useStore.getState().isLoaded) {
      const userId = currentUserId;
      const unsubscribe = useStore.subscribe(() => {
        unsubscribe();
        if (userId === currentUserId) updateData(update);
      });
      return;
    }
    const data = update(useStore.getState().data);
    useStore.setState({ data });
    AsyncStorage.setItem(buildAccountKey(currentUserId, name), JSON.stringify(data)).catch(
      showStorageErrorToast,
    );
  }

  useSessionStore.subscribe(switchAccount);
  void switchAccount();

  return { useStore, updateData };
}
