import { endpoints } from '@yuzhny-stol/contract';
import type { Serve } from '../platform/router';
import type { Context } from '../database/context';
import { readCatalogue } from './catalogue';
import { readPointsShelf } from './points-shelf';
import { readPromotionsFeed } from './promotions-feed';
import { readVenuePage } from './venue-page';

export function catalogueRoutes(serve: Serve, context: Context): void {
  serve(endpoints.venues, ({ query }) => readCatalogue(context, query));
  serve(endpoints.venue, ({ params }) => readVenuePage(context, params.id));
  serve(endpoints.promotions, ({ query }) => readPromotionsFeed(context, query));
  serve(endpoints.pointsShelf, ({ query }) => readPointsShelf(context, query));
}
