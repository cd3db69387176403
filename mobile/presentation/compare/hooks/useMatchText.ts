import type { DinnerMatch } from '@yuzhny-stol/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { useMeasureText } from './useMeasureText';

export interface MatchText {
  /** «2 × 30 см», «118 ₽ / 100 г» */
  measures: string[];
  /** Its options, those taken for want of a match, and those that it comes without. */
  notes: string[];
  /** How it differs from what was asked for, if it does. */
  difference: string | undefined;
  /** All of it, for a screen reader. */
  spoken: string;
}

export function useMatchText(): (match: DinnerMatch) => MatchText {
  const { t } = useTranslation('compare');
  const format = useFormat();
  const measureText = useMeasureText();

  return (match) => {
    const { name, qty, options, missingOptions, likeness, confirmed } = match;
    const size = measureText.portion(match);
    const measures = [
      qty > 1 ? `${qty}\u00a0×\u00a0${size ?? format.roubles(match.amount / qty)}` : size,
      measureText.unitPrice(match),
    ].filter((measure) => measure !== undefined);

    const namesOf = (byDefault: boolean): string[] =>
      options.filter((option) => option.byDefault === byDefault).map((option) => option.name);
    const lists = { options: namesOf(false), defaults: namesOf(true), missing: missingOptions };
    const notes = (['options', 'defaults', 'missing'] as const)
      .filter((kind) => lists[kind].length > 0)
      .map((kind) => t(`match.${kind}`, { names: lists[kind].join(', ') }));

    const difference =
      likeness === 'same' ? undefined : t(confirmed ? 'match.confirmed' : `match.${likeness}`);
    const spoken = [name, format.roubles(match.amount), ...measures, ...notes, difference]
      .filter(Boolean)
      .join(', ');
    return { measures, notes, difference, spoken };
  };
}
