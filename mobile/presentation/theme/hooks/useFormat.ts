import { useTranslation } from 'react-i18next';
import { createFormat, type Format } from '@/core/i18n/format';

/** Formatters for the current language. The component redraws when the language changes. */
export function useFormat(): Format {
  const { t } = useTranslation();
  return createFormat(t);
}
