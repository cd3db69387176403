import { accountEndpoints } from './account';
import { authEndpoints } from './auth';
import { catalogueEndpoints } from './catalogue';
import { cityEndpoints } from './cities';
import { compareEndpoints } from './compare';
import { dishSearchEndpoints } from './dish-search';
import { incomingOrderEndpoints } from './incoming-orders';
import { legalEndpoints } from './legal';
import { menuImportEndpoints } from './menu-import';
import { menuEndpoints } from './menus';
import { orderEndpoints } from './orders';
import { passkeyEndpoints } from './passkeys';
import { promotionEndpoints } from './promotions';
import { reviewEndpoints } from './reviews';
import { statementEndpoints } from './statements';
import { userEndpoints } from './users';
import { venueEndpoints } from './venues';

export const endpoints = {
  ...authEndpoints,
  ...passkeyEndpoints,
  ...accountEndpoints,
  ...legalEndpoints,
  ...cityEndpoints,
  ...catalogueEndpoints,
  ...dishSearchEndpoints,
  ...compareEndpoints,
  ...orderEndpoints,
  ...incomingOrderEndpoints,
  ...statementEndpoints,
  ...menuEndpoints,
  ...menuImportEndpoints,
  ...promotionEndpoints,
  ...reviewEndpoints,
  ...venueEndpoints,
  ...userEndpoints,
};
