import type { Dinners } from '@yuzhny-stol/contract';
import { useTranslation } from 'react-i18next';
import { lowerWithStandIns, type CartVerdict } from '@/core/compare/cart-verdict';
import type { CartState } from '@/presentation/cart/store/useCart';
import { useFormat } from '@/presentation/theme/hooks/useFormat';

/** The small print of the cart's verdict: all that could make its figures a surprise. */
export function useVerdictNotes(cart: CartState, answer: Dinners, verdict: CartVerdict): string[] {
  const { t } = useTranslation('compare');
  const format = useFormat();
  const winner = verdict.outcome === 'nobody' ? undefined : verdict.winner;
  const lower = winner && lowerWithStandIns(answer.items, winner);
  const home = answer.items.find(({ venue }) => venue.id === cart.venue?.id);
  const forPoints = cart.items.filter(({ paidWithPoints }) => paidWithPoints);

  return [
    winner?.firstSlot && t('obstacle.later', { when: format.dayAndTime(winner.firstSlot) }),
    cart.scheduledAt && t('elsewhere.note.slot', { when: format.dayAndTime(cart.scheduledAt) }),
    lower && t('elsewhere.note.standIns', { total: format.roubles(lower) }),
    home?.declinedGift && !cart.declineGift && t('elsewhere.note.gift', home.declinedGift),
    forPoints.length > 0 &&
      t('elsewhere.note.points', { names: forPoints.map(({ name }) => name).join(', ') }),
  ].filter((note) => typeof note === 'string');
}
