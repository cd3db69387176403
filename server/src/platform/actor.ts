import type { Role } from '@yuzhny-stol/contract';

/** Who is acting, and which venues they operate. */
export interface Actor {
  userId: string;
  operatedVenueIds: readonly string[];
  /** Barred by the administrator from ordering and reviewing. */
  blocked: boolean;
}

export interface Caller extends Actor {
  sessionId: string;
  role: Role;
}
