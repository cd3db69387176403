import { DAY, MOSCOW_OFFSET, SECOND } from '@yuzhny-stol/contract';
import { useTranslation } from 'react-i18next';
import { createFormat, type Format } from '@/core/i18n/format';
import { useFromNow } from '@/presentation/clock/hooks/useNow';

const lastMidnight = (now: number): number => now - ((now + MOSCOW_OFFSET) % DAY);

/** The component redraws when the language changes, and at Moscow's midnight, when "tomorrow" does. */
export function useFormat(): Format {
  const { t } = useTranslation();
  return createFormat(t, useFromNow(5 * SECOND, lastMidnight));
}
