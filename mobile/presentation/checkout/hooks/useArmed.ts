import { useEffect, useState } from 'react';
import { DOUBLE_TAP_MS } from '@/constants/gestures';

/**
 * False for a moment after each new `subject`, and while there is none. A button that places an
 * order appears where the last one was tapped, and must not take the second half of a double tap.
 */
export function useArmed(subject: string | undefined): boolean {
  const [armedFor, setArmedFor] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setArmedFor(subject), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [subject]);
  return subject !== undefined && armedFor === subject;
}
