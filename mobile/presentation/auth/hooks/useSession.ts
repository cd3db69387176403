import { useStore } from 'zustand';
import { sessionStore, type Session } from '@/core/auth/session';

export function useSession(): Session {
  return useStore(sessionStore);
}
