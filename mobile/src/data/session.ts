import { create } from 'zustand';

export interface Session {
  /** Null while signed out. */
  userId: string | null;
  /** True after the server rejected the refresh token. */
  isExpired: boolean;
}

export const useSession = create<Session>(() => ({ userId: null, isExpired: false }));

export function requireUserId(): string {
  const { userId } = useSession.getState();
  if (userId === null) throw new Error('The session has no userId.');
  return userId;
}
