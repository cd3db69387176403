import {
  endpoints,
  type AdministeredUser,
  type Blocking,
  type Earner,
  type Page,
  type PointsEntry,
} from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';

export async function findUsers(q: string, signal: AbortSignal): Promise<AdministeredUser[]> {
  return (await send(endpoints.findUsers, { query: { q }, signal })).items;
}

export async function fetchTopEarners(signal: AbortSignal): Promise<Earner[]> {
  return (await send(endpoints.topEarners, { signal })).items;
}

export function fetchUser(id: string, signal: AbortSignal): Promise<AdministeredUser> {
  return send(endpoints.administeredUser, { params: { id }, signal });
}

export function fetchUserLedger(
  id: string,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<PointsEntry>> {
  return send(endpoints.userLedger, { params: { id }, query: { cursor }, signal });
}

export function blockUser(id: string, body: Blocking): Promise<AdministeredUser> {
  return send(endpoints.blockUser, { params: { id }, body });
}
