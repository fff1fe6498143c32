import { useKeepAwake } from 'expo-keep-awake';

/** Prevents the screen from locking while it is mounted. */
export function KeepAwake() {
  // A browser may refuse the lock, and releasing it then rejects.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
