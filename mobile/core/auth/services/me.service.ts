import { endpoints, type ProfileChanges, type User } from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';

export function fetchMe(signal: AbortSignal): Promise<User> {
  return send(endpoints.me, { signal });
}

export function deleteMe(): Promise<User> {
  return send(endpoints.deleteMe);
}

export function editMe(body: ProfileChanges): Promise<User> {
  return send(endpoints.editMe, { body });
}

/** Resolves to the number of devices that were signed out. */
export async function signOutOtherDevices(): Promise<number> {
  return (await send(endpoints.signOutOthers)).ended;
}
