export { DishIndex, type Found, type Hit } from './dish-index';
export {
  detailsAgree,
  joinDetails,
  likenesses,
  matchDish,
  type DishMatch,
  type Likeness,
} from './likeness';
export type { DishFacts, DishReading, Meaning } from './meaning';
export { splitPortion, type DishSize } from './measures';
export { createMenuSearch } from './menu-search';
export { readDish } from './read-dish';
export { unitPriceOf, type UnitPrice } from './sizes';
export { vocabulary as prepareLexicon } from './vocabulary';
