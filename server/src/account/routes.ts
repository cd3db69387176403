import { endpoints } from '@yuzhny-stol/contract';
import type { Serve } from '../platform/router';
import { readUser } from '../auth/users';
import type { Context } from '../database/context';
import { registerDevice } from '../notifications/devices';
import { readLedger } from '../points/read-points';
import { deleteAccount } from './delete-account';
import { editProfile } from './edit-profile';

export function accountRoutes(serve: Serve, context: Context): void {
  const { db } = context;
  serve(endpoints.me, ({ caller }) => readUser(context, caller.userId));
  serve(endpoints.editMe, ({ caller, body }) => editProfile(context, caller.userId, body));
  serve(endpoints.deleteMe, ({ caller }) => deleteAccount(context, caller.userId));
  serve(endpoints.ledger, ({ caller, query }) => readLedger(db, caller.userId, query.cursor));
  serve(endpoints.registerDevice, ({ caller, body }) => registerDevice(db, caller, body));
}
