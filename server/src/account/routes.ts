import { endpoints } from '@yuzhny-stol/contract';
import type { Serve } from '../platform/router';
import { readUser } from '../auth/users';
import type { Context } from '../database/context';
import { registerDevice } from '../notifications/devices';
import { readLedger } from '../points/read-points';
import { blockUser, findUsers, readAdministeredUser } from './administer-users';
import { deleteAccount } from './delete-account';
import { editProfile } from './edit-profile';
import { listTopEarners } from './top-earners';

export function accountRoutes(serve: Serve, context: Context): void {
  const { db } = context;
  serve(endpoints.me, ({ caller }) => readUser(context, caller.userId));
  serve(endpoints.editMe, ({ caller, body }) => editProfile(context, caller.userId, body));
  serve(endpoints.deleteMe, ({ caller }) => deleteAccount(context, caller.userId));
  serve(endpoints.ledger, ({ caller, query }) => readLedger(db, caller.userId, query.cursor));
  serve(endpoints.registerDevice, ({ caller, body }) => registerDevice(db, caller, body));

  serve(endpoints.findUsers, async ({ query }) => ({ items: await findUsers(context, query.q) }));
  serve(endpoints.topEarners, async () => ({ items: await listTopEarners(context) }));
  serve(endpoints.administeredUser, ({ params }) => readAdministeredUser(context, params.id));
  serve(endpoints.userLedger, ({ params, query }) => readLedger(db, params.id, query.cursor));
  serve(endpoints.blockUser, ({ params, body }) => blockUser(context, params.id, body));
}
