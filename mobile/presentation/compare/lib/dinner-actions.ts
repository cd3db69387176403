import { limits } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import { routes } from '@/constants/routes';
import { withDish, type Course, type NamedDish } from '@/core/compare/dinner';
import { i18n } from '@/core/i18n/i18n';
import { haptics } from '@/helpers/haptics';
import { confirm } from '@/presentation/theme/components/confirm-dialog';
import { showToast } from '@/presentation/theme/components/toast';
import { useComparison, type ComparisonState, type TickedVenue } from '../store/useComparison';
import { forgetReplacedComparison, useReplacedComparison } from '../store/useReplacedComparison';

export function addToDinner(dish: NamedDish): void {
  const dinner = withDish(useComparison.getState().dinner, dish);
  if (dinner) {
    haptics.tick();
    useComparison.setState({ dinner });
    return;
  }
  haptics.refusal();
  showToast(i18n.t('compare:dinner.full', { lines: limits.cartLines, qty: limits.quantity }));
}

/** A quantity of 0 removes the course. */
export function saveCourse(course: Course): void {
  useComparison.setState(({ dinner }) => ({
    dinner: dinner.map((held) => (held.id === course.id ? course : held)).filter(({ qty }) => qty),
  }));
}

export async function askToClearDinner(): Promise<void> {
  const agreed = await confirm({
    title: i18n.t('compare:dinner.clearTitle'),
    confirmLabel: i18n.t('clear'),
    destructive: true,
  });
  if (agreed) useComparison.setState({ dinner: [] });
}

/** Opens the table on these venues and this dinner. Another dinner that it held can be brought back. */
export function openInTable(venues: readonly TickedVenue[], dinner: Course[]): void {
  const before = useComparison.getState();
  const ticked = venues.map(({ id, name, logoUrl }) => ({ id, name, logoUrl }));
  useComparison.setState({ ticked, dinner, departed: [] });
  const losesDishes = before.dinner.some(
    ({ dishId }) => !dinner.some((course) => course.dishId === dishId),
  );
  if (losesDishes) useReplacedComparison.setState({ before });
  router.push({ pathname: routes.compare, params: { mode: 'dinner' } });
}

export function restoreComparison(comparison: ComparisonState): void {
  useComparison.setState(comparison);
  forgetReplacedComparison();
}
