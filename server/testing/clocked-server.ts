// For browser journeys: the real app on an empty database, with a clock that its parent sets.
import type { AddressInfo } from 'node:net';
import { demoSignIn } from '@yuzhny-stol/contract';
import { buildApp } from '../src/app';
import { openEmbeddedEngine } from '../src/database/embedded-engine';
import { fixedCode } from '../src/demo/fixed-code';
import { jobs } from '../src/jobs/jobs';
import { runJobs } from '../src/jobs/run-jobs';
import { randomToken } from '../src/platform/digest';
import { readEnvironment, settingsFrom } from '../src/platform/environment';
import { webBuildFolder } from '../src/platform/paths';

let lead = 0;
const { db, changes } = await openEmbeddedEngine();
const settings = {
  ...settingsFrom(readEnvironment({ RATE_LIMIT: '1000000' }), randomToken()),
  adminPhones: [demoSignIn.phones.admin],
  waitingOrderLimit: null,
};
const context = { db, changes, settings, clock: () => Date.now() + lead };

const app = buildApp({ context, codes: fixedCode(), webBuild: webBuildFolder });
// The app sets its own clock by this header.
app.addHook('onRequest', async (_request, reply) => {
  reply.header('date', new Date(context.clock()).toUTCString());
});
await app.listen({ host: '127.0.0.1', port: 0 });
runJobs(jobs, context, app.log);

process.on('disconnect', () => process.exit());
process.on('message', (now: number) => {
  lead = now - Date.now();
  process.send?.('set');
});
process.send?.(`http://127.0.0.1:${(app.server.address() as AddressInfo).port}`);
