import { useState } from 'react';

/** The record as it first arrived. A form starts from it, and a later refetch must not replace it. */
export function useFirstSeen<Record>(current: Record | undefined): Record | undefined {
  const [first, setFirst] = useState(current);
  if (first === undefined && current !== undefined) setFirst(current);
  return first ?? current;
}
