import { accounts } from './routes/accounts';
import { catalogue } from './routes/catalogue';
import { cities } from './routes/cities';
import { compare } from './routes/compare';
import { dishSearch } from './routes/dish-search';
import { images } from './routes/images';
import { kitchen } from './routes/kitchen';
import { menuImport } from './routes/menu-import';
import { menus } from './routes/menus';
import { orders } from './routes/orders';
import { promotions } from './routes/promotions';
import { reviews } from './routes/reviews';
import { venues } from './routes/venues';
import type { CallInput, Route } from './test-client';

/** Every route under `/api`. A new route needs a row, or the walk of routes fails. */
const rows = {
  ...accounts,
  ...catalogue,
  ...cities,
  ...compare,
  ...dishSearch,
  ...images,
  ...kitchen,
  ...menuImport,
  ...menus,
  ...orders,
  ...promotions,
  ...reviews,
  ...venues,
};

export const routeTable = Object.entries(rows).map(([name, [who, sample, refusedInside]]) => {
  const [method, path] = name.split(' ');
  return {
    name,
    route: { method, path } as Route,
    who,
    sample: sample ?? ((): CallInput => ({})),
    refusedInside,
  };
});
