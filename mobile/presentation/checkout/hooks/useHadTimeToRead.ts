import { useEffect, useState } from 'react';

const READING_MS = 600;

/**
 * False for a moment after each new `subject` comes on screen, and while there is none. A button
 * that agrees to a sum must not take a tap that was on its way before the sum could be read.
 */
export function useHadTimeToRead(subject: string | undefined): boolean {
  const [read, setRead] = useState<string>();
  // What leaves the screen and comes back has to be read again.
  if (read !== undefined && read !== subject) setRead(undefined);
  useEffect(() => {
    const timer = setTimeout(() => setRead(subject), READING_MS);
    return () => clearTimeout(timer);
  }, [subject]);
  return subject !== undefined && read === subject;
}
