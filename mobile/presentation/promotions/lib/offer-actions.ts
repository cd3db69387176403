import {
  limits,
  type OfferSort,
  type PromotionListing,
  type PromotionType,
} from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import { routes } from '@/constants/routes';
import { i18n } from '@/core/i18n/i18n';
import { haptics } from '@/helpers/haptics';
import { showToast } from '@/presentation/theme/components/toast';
import { useOfferShortlist } from '../store/useOfferShortlist';

export function setOfferAmount(amount: number | null): void {
  useOfferShortlist.setState({ amount });
}

export function setOfferType(type: PromotionType | null): void {
  useOfferShortlist.setState({ type });
}

export function setOfferSort(sort: OfferSort): void {
  useOfferShortlist.setState({ sort });
}

export function tickOffer(id: string): void {
  const { tickedIds } = useOfferShortlist.getState();
  if (tickedIds.length < limits.comparedOffers) {
    useOfferShortlist.setState({ tickedIds: [...tickedIds, id] });
    return;
  }
  haptics.refusal();
  showToast(i18n.t('promotions:compare.limit', { limit: limits.comparedOffers }));
}

export function untickOffers(...ids: string[]): void {
  useOfferShortlist.setState(({ tickedIds }) => ({
    tickedIds: tickedIds.filter((id) => !ids.includes(id)),
  }));
}

/** The venue's page makes it the chosen offer. */
export function openOffer({ id, venueId }: Pick<PromotionListing, 'id' | 'venueId'>): void {
  router.navigate(routes.venue(venueId, { promotion: id }));
}
