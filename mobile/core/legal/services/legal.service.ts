import {
  endpoints,
  type LegalPage,
  type LegalSummary,
  type LegalTexts,
} from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';

export function fetchLegalSummary(signal: AbortSignal): Promise<LegalSummary> {
  return send(endpoints.legal, { signal });
}

/** Empty when the service has no such page. */
export async function fetchLegalPage(page: LegalPage, signal: AbortSignal): Promise<string> {
  return (await send(endpoints.legalPage, { params: { page }, signal })).text ?? '';
}

export async function fetchLegalTexts(signal: AbortSignal): Promise<LegalTexts> {
  const [terms, privacy, { support }] = await Promise.all([
    fetchLegalPage('terms', signal),
    fetchLegalPage('privacy', signal),
    fetchLegalSummary(signal),
  ]);
  return { terms, privacy, support: support ?? '' };
}

export async function saveLegalTexts({ terms, ...rest }: LegalTexts): Promise<void> {
  // Two long texts do not fit in one request.
  await send(endpoints.editLegal, { body: { terms } });
  await send(endpoints.editLegal, { body: rest });
}
