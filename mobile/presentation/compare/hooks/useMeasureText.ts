import type { Dish, DishSize, UnitPrice } from '@yuzhny-stol/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/presentation/theme/hooks/useFormat';

export interface MeasureText {
  /** As the venue writes it, or else the weight. */
  portion: (dish: Pick<Dish, 'portion' | 'weightG'>) => string | undefined;
  /** «118 ₽ / 100 г» */
  unitPrice: (dish: { unitPrice: UnitPrice | null }) => string | undefined;
  /** The measure that a group of equal dishes shares. */
  size: (size: DishSize) => string | undefined;
}

const grades = ['slice', 'mini', 'small', 'standard', 'large', 'family'] as const;

export function useMeasureText(): MeasureText {
  const { t } = useTranslation('dishSearch');
  const format = useFormat();
  return {
    portion: ({ portion, weightG }) => portion ?? (weightG ? format.weight(weightG) : undefined),
    unitPrice: ({ unitPrice }) =>
      unitPrice ? t(`per.${unitPrice.per}`, { price: format.roubles(unitPrice.price) }) : undefined,
    size: ({ centimetres, pieces, millilitres, grams, grade }) => {
      if (centimetres) return t('size.centimetres', { amount: centimetres });
      if (pieces) return t('size.pieces', { amount: pieces });
      if (millilitres) return t('size.millilitres', { amount: format.number(millilitres) });
      if (grams) return format.weight(grams);
      const word = grade === undefined ? undefined : grades[grade + 3];
      return word && t(`size.${word}`);
    },
  };
}
