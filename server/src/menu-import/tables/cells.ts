import { isSize } from '../entries/sizes';

/** What people write where there is nothing to say, and what a broken formula leaves. */
export function isBlank(cell: string | undefined): boolean {
  return /^(?:[-–—−_.\s]*|[xх×]|n\/?a|null|none|nan|#[\p{L}/0]+[!?]|#n\/a|#н\/д)$/iu.test(
    cell ?? '',
  );
}

/** Loosely: it tells the rows with dishes from the rest. `readPrice` has the last word. */
export function isPriceLike(cell: string): boolean {
  return /^\s*[₽$€]?\s?\d[\d\s.,/]{0,30}(?:[₽$€?=-]|р\.?|руб[а-я]*\.?|rub)?\s*$/i.test(cell);
}

/** Words, as in a dish's name, and not a number, a size or an address. */
export function isWords(cell: string): boolean {
  return (
    /\p{L}{2}/u.test(cell) &&
    !isPriceLike(cell) &&
    !isSize(cell) &&
    !/^https?:|^[\da-f-]{20,}$|\.(?:jpe?g|png|webp)$/i.test(cell)
  );
}
