import { create } from 'zustand';

/** What is typed in the dinner's field. It is kept here so that a look at another tab does not lose it. */
export const useDishSearch = create<string>(() => '');

export function setDishSearch(text: string): void {
  useDishSearch.setState(text, true);
}
