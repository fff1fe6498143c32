import AsyncStorage from '@react-native-async-storage/async-storage';

/** Everything stored for an account shares this prefix, so another account never reads it. */
export function buildAccountKey(userId: string, name: string): string {
  return `account:${userId}:${name}`;
}

/** Removes the account's values whose name starts with `namePrefix`; by default, all of them. */
export async function removeAccountValues(userId: string, namePrefix = ''): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(buildAccountKey(userId, namePrefix))));
}
