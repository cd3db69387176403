import type { Role } from '@yuzhny-stol/contract';

/** Who is acting, and which venues they operate. */
export interface Actor {
  userId: string;
  operatedVenueIds: readonly string[];
}

export interface Caller extends Actor {
  sessionId: string;
  role: Role;
}
