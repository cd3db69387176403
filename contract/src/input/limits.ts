export const limits = {
  quantity: 99,
  cartLines: 100,
  price: 100_000,
  /** The dearest cart that the other limits allow. */
  amount: 100 * 99 * 100_000,
  weightG: 100_000,
  deliveryMinutes: 600,
  name: 120,
  comment: 500,
  reviewMin: 10,
  reviewMax: 1000,
  comparedVenues: 3,
  comparedOffers: 3,
  photoBytes: 10 * 1024 * 1024,
  photoPixels: 50_000_000,
  jsonBytes: 100 * 1024,
} as const;
