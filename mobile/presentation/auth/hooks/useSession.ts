import { useStore } from 'zustand';
import { onSessionEnd, sessionStore, type Session } from '@/core/auth/session';
import { clearOverlays } from '@/presentation/theme/lib/clear-overlays';

// Screens go with their guards, but these lie above them.
onSessionEnd(clearOverlays);

export function useSession(): Session {
  return useStore(sessionStore);
}
