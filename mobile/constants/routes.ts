import type { Href } from 'expo-router';

/** Every screen's address. An editor opened without its record's id creates a new record. */
export const routes = {
  signIn: '/sign-in',
  signInCode: '/sign-in-code',
  city: '/city',
  legal: (page: 'terms' | 'privacy'): Href => ({ pathname: '/legal', params: { page } }),

  catalogue: '/',
  promotions: '/promotions',
  orders: '/orders',
  account: '/account',
  work: '/work',

  venue: (id: string, params?: { promotion?: string; tab?: 'reviews' }): Href => ({
    pathname: '/venue/[id]',
    params: { id, ...params },
  }),
  dish: (venueId: string, dishId: string, { forPoints = false } = {}): Href => ({
    pathname: '/venue/[id]/dish/[dishId]',
    params: { id: venueId, dishId, ...(forPoints && { pay: 'points' }) },
  }),
  cart: '/cart',
  checkout: '/checkout',
  order: (id: string): Href => ({ pathname: '/order/[id]', params: { id } }),
  review: (orderId: string): Href => ({ pathname: '/order/[id]/review', params: { id: orderId } }),
  compare: '/compare',
  cheaperElsewhere: '/cheaper-elsewhere',
  promotionsCompare: '/promotions-compare',
  points: '/points',

  operatorMenu: '/operator/menu',
  operatorCategories: '/operator/categories',
  operatorDish: (params: { venueId: string; categoryId?: string; dishId?: string }): Href => ({
    pathname: '/operator/dish',
    params,
  }),
  operatorOptions: '/operator/options',
  operatorOptionGroup: (params: { venueId: string; groupId?: string }): Href => ({
    pathname: '/operator/option-group',
    params,
  }),
  operatorMenuFile: '/operator/menu-file',
  operatorHours: '/operator/hours',
  operatorEndedOrders: '/operator/ended-orders',
  operatorStatement: '/operator/statement',
  operatorPromotions: '/operator/promotions',
  operatorPromotion: (params: { venueId: string; promotionId?: string }): Href => ({
    pathname: '/operator/promotion',
    params,
  }),

  adminVenues: '/admin/venues',
  adminVenue: (params: { venueId?: string } = {}): Href => ({ pathname: '/admin/venue', params }),
  adminCities: '/admin/cities',
  adminReviews: '/admin/reviews',
  adminUsers: '/admin/users',
  adminUser: (userId: string): Href => ({ pathname: '/admin/user', params: { userId } }),
  adminLegal: '/admin/legal',
} as const;
