import { z } from 'zod';

/** Every `code` that an error can carry, with its HTTP status. */
export const errorStatuses = {
  /** `details.problems` lists each refused field. */
  invalid_input: 400,
  not_a_picture: 400,
  /** `details.needsNewCode` means that no code can work any more: it is used, old or out of tries. */
  wrong_code: 401,
  passkey_refused: 401,
  /** `details.accountDeleted` means that the token's account has been deleted. */
  unauthorized: 401,
  forbidden: 403,
  /** The administrator has barred the account from ordering and reviewing. */
  account_blocked: 403,
  not_found: 404,
  /** `details` is the new quote. */
  quote_changed: 409,
  /** The key was used with another request. After a staff call, `details.id` names what that made. */
  idempotency_conflict: 409,
  /** `details.status` is the order's status now. */
  illegal_move: 409,
  already_exists: 409,
  already_reviewed: 409,
  /** `details.limit` is in bytes, or `details.pixels` gives the limit of a picture. */
  too_large: 413,
  /** `details.pixels` is the limit of an interlaced PNG. */
  interlaced_too_large: 413,
  /** For a blocker, `details` is the blocker with every one of the cart's in `blockers`. */
  venue_unavailable: 422,
  own_venue: 422,
  dish_unavailable: 422,
  choice_needed: 422,
  option_unavailable: 422,
  paid_option_with_points: 422,
  below_min_order: 422,
  venue_closed: 422,
  slot_unavailable: 422,
  not_enough_points: 422,
  city_unavailable: 422,
  not_delivered: 422,
  /** The code is right, and stays valid: send it again with the new user's `consent`. */
  consent_required: 422,
  /** `details.cause` says why the file cannot be read as one. */
  not_a_menu: 422,
  /** `details.retryInSeconds` says how long to wait; `codeLength` means that a code was just sent. */
  too_many_requests: 429,
  /** `details.limit` is how many unanswered orders a customer may have. */
  too_many_waiting_orders: 429,
  internal: 500,
  /** `details.codeLength` means that the gateway was only slow, and the code may still arrive. */
  code_not_sent: 502,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof errorStatuses;

export const errorCodes = Object.keys(errorStatuses) as ErrorCode[];

export const errorBodySchema = z.object({
  code: z.enum(errorCodes),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
