import { router, useSegments, useUnstableGlobalHref, type Href } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useSession } from '@/presentation/auth/hooks/useSession';

/** When a link opens the app for someone signed out, follows it once they are past the guards. */
export function useOpeningLink(ready: boolean): void {
  const [flow, group] = useSegments() as string[];
  const href = useUnstableGlobalHref();
  const [link] = useState(flow === '(signed-in)' && href !== '/' ? (href as Href) : null);
  const { userId } = useSession();
  const stage = useRef<'starting' | 'held' | 'done'>('starting');

  useEffect(() => {
    if (!ready || !link) return;
    if (stage.current === 'starting') {
      stage.current = userId ? 'done' : 'held';
    } else if (stage.current === 'held' && userId && group === '(tabs)') {
      stage.current = 'done';
      router.navigate(link);
    }
  }, [ready, link, userId, group]);
}
