import { isOpenAt, SECOND, type Hours } from '@yuzhny-stol/contract';
import { useTranslation } from 'react-i18next';
import { wordOpening, wordTodaysHours } from '@/core/catalogue/opening-words';
import { useFromNow } from '@/presentation/shared/hooks/useNow';

export interface OpeningText {
  open: boolean;
  /** "Open now until 23:00", or when it opens next. */
  status: string;
}

const STEP = 10 * SECOND;

/** Follows the clock, and redraws only when the words change. */
export function useOpeningText(hours: Hours): OpeningText {
  const { t } = useTranslation();
  return {
    open: useFromNow(STEP, (now) => isOpenAt(hours, now)),
    status: useFromNow(STEP, (now) => wordOpening(t, hours, now)),
  };
}

/** "10:00–23:00", or "24 hours". */
export function useTodaysHours(hours: Hours): string {
  const { t } = useTranslation();
  return useFromNow(STEP, (now) => wordTodaysHours(t, hours, now));
}
