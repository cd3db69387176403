import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { toCartLine } from '@/core/cart/cart-items';
import { dinnerLineKey, withSwap, type Course, type Swap } from '@/core/compare/dinner';
import { dishTitle } from '@/core/receipt/line-words';
import type { CartState } from '@/presentation/cart/store/useCart';
import { useDinners, type ServedDinners } from './useDinners';

interface CartElsewhere {
  courses: Course[];
  query: UseQueryResult<ServedDinners>;
  swap: (course: Course, venueId: string, swap: Swap) => void;
}

/** The cart's dishes at every venue of the city. Those paid with points cost no money, and stay out. */
export function useCartElsewhere({ items, scheduledAt }: CartState): CartElsewhere {
  const [picksByLine, setPicksByLine] = useState<Record<string, Course['picks']>>({});
  const courses = items
    .filter(({ paidWithPoints }) => !paidWithPoints)
    .map((item, id): Course => {
      const { paidWithPoints, ...line } = toCartLine(item);
      const title = dishTitle(item.name, item.portion);
      return { ...line, id, title, picks: picksByLine[dinnerLineKey(line)] };
    });
  return {
    courses,
    query: useDinners(courses, { scheduledAt }),
    swap: (course, venueId, swap) =>
      setPicksByLine((all) => {
        const key = dinnerLineKey(course);
        return { ...all, [key]: withSwap({ ...course, picks: all[key] }, venueId, swap).picks };
      }),
  };
}
