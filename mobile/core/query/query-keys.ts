import type { Cart } from '@yuzhny-stol/contract';

/**
 * The key of every read. Invalidating a key invalidates all that begin with it, so after an edit
 * `queryKeys.venues.all` renews everything that shows a venue, its menu, offers or reviews.
 */
export const queryKeys = {
  health: ['health'],
  authenticator: ['authenticator'],
  me: ['me'],
  ledger: ['ledger'],
  passkeys: ['passkeys'],
  legal: ['legal'],
  users: {
    all: ['users'],
    found: (search: string) => ['users', 'found', search] as const,
    topEarners: ['users', 'top-earners'],
    one: (id: string) => ['users', 'one', id] as const,
    ledger: (id: string) => ['users', 'ledger', id] as const,
  },

  cities: {
    all: ['cities'],
    active: ['cities', 'active'],
    administered: ['cities', 'administered'],
    retired: (id: string | null) => ['cities', 'retired', { id }] as const,
  },

  venues: {
    all: ['venues'],
    catalogue: (cityId: string) => ['venues', 'catalogue', cityId] as const,
    page: (id: string) => ['venues', 'page', id] as const,
    slots: (id: string) => ['venues', 'slots', id] as const,
    reviews: (id: string) => ['venues', 'reviews', id] as const,
    promotionFeed: (cityId: string) => ['venues', 'promotion-feed', cityId] as const,
    promotionFeedPart: (cityId: string, request: object) =>
      ['venues', 'promotion-feed-part', cityId, request] as const,
    comparison: (ids: readonly string[], amount?: number) =>
      ['venues', 'comparison', ids, { amount }] as const,
    dishSearch: (request: object) => ['venues', 'dish-search', request] as const,
    dinner: (request: object) => ['venues', 'dinner', request] as const,
    pointsShelf: (cityId: string) => ['venues', 'points-shelf', cityId] as const,
    operated: ['venues', 'operated'],
    editedPromotions: (id: string) => ['venues', 'edited-promotions', id] as const,
    editedPromotion: (id?: string) => ['venues', 'edited-promotion', { id }] as const,
    promotionPreview: (request: object | null) => ['venues', 'promotion-preview', request] as const,
    administered: (search: string) => ['venues', 'administered', { search }] as const,
    administeredOne: (id?: string) => ['venues', 'administered', id] as const,
    operators: (id: string) => ['venues', 'operators', id] as const,
    moderatedReviews: (id?: string) => ['venues', 'moderated-reviews', { id }] as const,
  },

  quotes: {
    all: ['quotes'],
    of: (cart: Cart) => ['quotes', cart] as const,
  },

  orders: {
    all: ['orders'],
    /** Without a venue it also matches the history of each venue. */
    history: (venueId?: string) => ['orders', 'history', venueId ? { venueId } : {}] as const,
    one: (id: string) => ['orders', 'one', id] as const,
    byKey: (key: string) => ['orders', 'by-key', key] as const,
    progress: ['orders', 'progress'],
    venues: ['orders', 'venues'],
    addresses: (cityId: string) => ['orders', 'addresses', cityId] as const,
  },

  incomingOrders: ['incoming-orders'],
  endedOrders: (venueId: string, search: object) => ['ended-orders', venueId, search] as const,
  statement: (venueId: string, days: object) => ['statement', venueId, days] as const,
} as const;
