import { endpoints } from '@yuzhny-stol/contract';
import type { Context } from '../database/context';
import type { Serve } from '../platform/router';
import { editLegalTexts, readLegalPage, readLegalSummary } from './legal-texts';

export function legalRoutes(serve: Serve, context: Context): void {
  const { db } = context;
  serve(endpoints.legal, () => readLegalSummary(db));
  serve(endpoints.legalPage, ({ params }) => readLegalPage(context, params.page));
  serve(endpoints.editLegal, ({ body }) => editLegalTexts(db, body));
}
