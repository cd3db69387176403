import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { routes } from '@/constants/routes';
import { serverNow } from '@/core/api/server-clock';
import { useSentCode, type SentCode } from '../store/useSentCode';

function awaitedCode(): SentCode | null {
  const { sent } = useSentCode.getState();
  return sent && serverNow() < sent.expiresAt ? sent : null;
}

/** Returns to the code step that a restart broke off, and gives what was typed before it. */
export function useResumedSignIn(): SentCode | null {
  const [resumed] = useState(awaitedCode);
  useEffect(() => {
    if (resumed) router.navigate(routes.signInCode);
    else if (useSentCode.getState().sent) useSentCode.setState({ sent: null });
  }, [resumed]);
  return resumed;
}
