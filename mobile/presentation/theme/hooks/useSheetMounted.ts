import { useEffect, useState } from 'react';

export const SLIDE_MS = 220;

/** True while a sheet is open, and until it has slid out. */
export function useSheetMounted(open: boolean): boolean {
  const [mounted, setMounted] = useState(open);
  if (open && !mounted) setMounted(true);

  useEffect(() => {
    if (open) return;
    // Not on the animation's own end, which never comes if the sheet closes before it has opened.
    const timer = setTimeout(() => setMounted(false), SLIDE_MS);
    return () => clearTimeout(timer);
  }, [open]);
  return mounted;
}
