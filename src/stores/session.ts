import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Schemas } from '@/api/types';

export type Session = Schemas['LoginResponse'];

type SessionState = {
  session: Session | null;
  isLoaded: boolean;
  /** True when the server, rather than the user, ended the last session. */
  hasExpired: boolean;
};

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ session: null, isLoaded: false, hasExpired: false }), {
    name: 'session',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ session }) => ({ session }),
    // Unreadable stored data also ends here, and leaves the user signed out.
    onRehydrateStorage: () => () => useSessionStore.setState({ isLoaded: true }),
  }),
);

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function setSession(session: Session | null): void {
  useSessionStore.setState({ session, hasExpired: false });
}

export function expireSession(): void {
  useSessionStore.setState({ session: null, hasExpired: true });
}

/** Applies a server reply to the session, unless `userId` has signed out since the request was sent. */
export function updateSession(userId: string, changes: Partial<Session>): void {
  const session = getSession();
  if (session?.user.id === userId) setSession({ ...session, ...changes });
}

export function setUser(user: Schemas['UserResponse']): void {
  updateSession(user.id, { user });
}

export function useUser(): Schemas['UserResponse'] | undefined {
  return useSessionStore((state) => state.session?.user);
}

export function useUserId(): string | undefined {
  return useSessionStore((state) => state.session?.user.id);
}

export function useMayNeedSponsor(): boolean {
  return useUser()?.profile?.visaRoute !== 'none';
}

export function useIsSignedIn(): boolean {
  return useUserId() !== undefined;
}
