import type { Dish } from '@yuzhny-stol/contract';
import { useTranslation } from 'react-i18next';
import { pricePer100Grams } from '@/core/compare/dinner';
import { useFormat } from '@/presentation/theme/hooks/useFormat';

interface DishFacts {
  /** The weight and the price of 100 g, where the weight is known. */
  measures: (dish: Dish) => string[];
  /** The name, the price and the measures, for a screen reader. */
  spoken: (dish: Dish) => string;
}

export function useDishFacts(): DishFacts {
  const { t } = useTranslation('compare');
  const format = useFormat();

  function measures(dish: Dish): string[] {
    const price = pricePer100Grams(dish);
    if (dish.weightG === null || price === null) return [];
    return [format.weight(dish.weightG), t('per100g', { price: format.roubles(price) })];
  }

  return {
    measures,
    spoken: (dish) => [dish.name, format.roubles(dish.price), ...measures(dish)].join(', '),
  };
}
