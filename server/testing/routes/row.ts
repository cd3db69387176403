import { type ErrorCode } from '@yuzhny-stol/contract';
import { parts, type Cast, type Part } from '../cast';
import type { CallInput } from '../test-client';

export type Sample = (cast: Cast) => CallInput | Promise<CallInput>;

/**
 * Who may call a route, and a good request that fills every field, which the test of bad input
 * then spoils one field at a time. Where no good request can be made up, the last item is the
 * refusal that shows that the caller was let in.
 */
type Row = [who: readonly Part[], sample?: Sample, refusedInside?: ErrorCode];

export type Rows = Record<string, Row>;

export const anyone = parts;
export const signedIn = parts.filter((part) => part !== 'stranger');
export const owner: Part[] = ['customer'];
export const operator: Part[] = ['operator'];
export const operators: Part[] = ['operator', 'otherOperator'];
export const admin: Part[] = ['admin'];
export const cursor = '999999';
export const photo = `/api/images/${'0'.repeat(32)}`;
export const at = ({ id }: { id: string }, body?: object): CallInput => ({ params: { id }, body });
export const theVenue: Sample = ({ venue }) => at(venue);
export const inCity =
  (query = {}): Sample =>
  ({ venue }) => ({ query: { cityId: venue.record.cityId, ...query } });
