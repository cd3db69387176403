import { limits } from '@yuzhny-stol/contract';
import { i18n } from '@/core/i18n/i18n';
import { haptics } from '@/helpers/haptics';
import { showToast } from '@/presentation/theme/components/toast';
import { useComparison, type TickedVenue } from '../store/useComparison';

export function refuseOneMoreTick(): void {
  haptics.refusal();
  showToast(i18n.t('compare:limit', { limit: limits.comparedVenues }), {
    detail: i18n.t('compare:limitHint'),
  });
}

/** Adds a column, or puts it in the place of the one being replaced. */
export function tickVenue({ id, name, logoUrl }: TickedVenue, replacedId?: string): void {
  const ticked = [...useComparison.getState().ticked];
  const replaced = ticked.findIndex((venue) => venue.id === replacedId);
  ticked[replaced < 0 ? ticked.length : replaced] = { id, name, logoUrl };
  if (ticked.length > limits.comparedVenues) refuseOneMoreTick();
  else useComparison.setState({ ticked, departed: [] });
}

export function untickVenue(id: string): void {
  useComparison.setState(({ ticked }) => ({ ticked: ticked.filter((venue) => venue.id !== id) }));
}

/** Unticks a venue that has left the catalogue, and keeps its name for the notice. */
export function retireVenue({ id, name }: TickedVenue): void {
  const { ticked, departed } = useComparison.getState();
  if (!ticked.some((venue) => venue.id === id)) return;
  untickVenue(id);
  useComparison.setState({ departed: [...departed, name] });
}

export function clearTicks(): void {
  useComparison.setState({ ticked: [], departed: [] });
}
