import { isOpenAt, SECOND, type Schedule } from '@yuzhny-stol/contract';
import { useTranslation } from 'react-i18next';
import { wordOpening, wordTodaysHours } from '@/core/catalogue/opening-words';
import { useFromNow } from '@/presentation/clock/hooks/useNow';

export interface OpeningText {
  open: boolean;
  /** "Open now until 23:00", or when it opens next. */
  status: string;
}

const STEP = 10 * SECOND;

/** Follows the clock, and redraws only when the words change. */
export function useOpeningText(venue: Schedule): OpeningText {
  const { t } = useTranslation();
  return {
    open: useFromNow(STEP, (now) => isOpenAt(venue, now)),
    status: useFromNow(STEP, (now) => wordOpening(t, venue, now)),
  };
}

/** "10:00–23:00", or "24 hours". */
export function useTodaysHours(venue: Schedule): string {
  const { t } = useTranslation();
  return useFromNow(STEP, (now) => wordTodaysHours(t, venue, now));
}
