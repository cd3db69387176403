import { accountEndpoints } from './account';
import { administrationEndpoints } from './administration';
import { authEndpoints } from './auth';
import { catalogueEndpoints } from './catalogue';
import { incomingOrderEndpoints } from './incoming-orders';
import { menuEndpoints } from './menus';
import { orderEndpoints } from './orders';
import { passkeyEndpoints } from './passkeys';
import { promotionEndpoints } from './promotions';
import { reviewEndpoints } from './reviews';

export const endpoints = {
  ...authEndpoints,
  ...passkeyEndpoints,
  ...accountEndpoints,
  ...catalogueEndpoints,
  ...orderEndpoints,
  ...incomingOrderEndpoints,
  ...menuEndpoints,
  ...promotionEndpoints,
  ...reviewEndpoints,
  ...administrationEndpoints,
};
