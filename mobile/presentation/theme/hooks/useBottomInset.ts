import { createContext, use } from 'react';

export const BottomInsetContext = createContext(0);

/** The room that the end of a scrolling body leaves for the home bar and anything floating. */
export function useBottomInset(): number {
  return use(BottomInsetContext);
}
