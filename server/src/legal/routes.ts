import { endpoints } from '@yuzhny-stol/contract';
import type { Context } from '../database/context';
import type { Serve } from '../platform/router';
import { editLegalTexts, readLegalPage, readLegalSummary } from './legal-texts';

export function legalRoutes(serve: Serve, { db }: Context): void {
  serve(endpoints.legal, () => readLegalSummary(db));
  serve(endpoints.legalPage, ({ params }) => readLegalPage(db, params.page));
  serve(endpoints.editLegal, ({ body }) => editLegalTexts(db, body));
}
