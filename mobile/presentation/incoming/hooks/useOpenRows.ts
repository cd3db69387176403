import { useState } from 'react';

/** Which rows of a list are open. The list keeps it, since its rows are reused for other orders. */
export function useOpenRows(): [openIds: string[], toggle: (id: string) => void] {
  const [openIds, setOpenIds] = useState<string[]>([]);
  const toggle = (id: string): void =>
    setOpenIds((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));
  return [openIds, toggle];
}
