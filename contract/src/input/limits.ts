export const limits = {
  quantity: 99,
  cartLines: 100,
  price: 100_000,
  /** The dearest cart that the other limits allow. */
  amount: 100 * 99 * 100_000,
  weightG: 100_000,
  deliveryMinutes: 600,
  name: 120,
  portion: 40,
  comment: 500,
  description: 2500,
  /** In Cyrillic this nearly fills a JSON body. */
  legalText: 40_000,
  passkeysPerUser: 20,
  groupsPerDish: 20,
  optionsPerGroup: 60,
  dishesPerVenue: 3000,
  categoriesPerVenue: 1000,
  groupsPerVenue: 1000,
  /** Live and planned together. */
  promotionsPerVenue: 200,
  reviewMin: 10,
  reviewMax: 1000,
  comparedVenues: 3,
  comparedOffers: 3,
  /** Dinners in one answer, besides those that the request names. */
  dinners: 20,
  photoBytes: 10 * 1024 * 1024,
  photoPixels: 64_000_000,
  /** An interlaced PNG is decoded whole, at up to 8 bytes a pixel. */
  interlacedPixels: 16_000_000,
  photoSide: 16_384,
  menuFileBytes: 10 * 1024 * 1024,
  jsonBytes: 100 * 1024,
} as const;
