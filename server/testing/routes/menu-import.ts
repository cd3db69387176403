import { upload } from '../menu-files';
import { at, operator, theVenue, type Rows } from './row';

export const menuImport: Rows = {
  'POST /operator/venues/:id/menu-import': [
    operator,
    async ({ venue }) => ({
      ...at(venue),
      query: { apply: true, encoding: 'utf-8', columns: 'B:price', markAbsentSoldOut: false },
      ...(await upload('Название;Цена\nБорщ;450')),
    }),
  ],
  'GET /operator/venues/:id/menu.xlsx': [operator, theVenue],
};
