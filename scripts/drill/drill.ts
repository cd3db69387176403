// Kills servers under order traffic, then checks that no acknowledged order is lost or doubled.
import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { startPostgres } from '../../server/testing/throwaway-postgres';
import { scratchFolder } from '../project';
import { Service } from './service';
import { Customer, openShop } from './traffic';

const ROUNDS = Number(process.argv[2] ?? 20);
const CUSTOMERS = 8;

interface Scene {
  name: string;
  settings: Record<string, string>;
  processes: number;
  rounds: number;
  strike(service: Service, round: number): Promise<void>;
}

async function drill({ name, settings, processes, rounds, strike }: Scene): Promise<void> {
  const service = new Service(settings);
  await service.open(processes);
  const shop = await openShop(service);
  const customers: Customer[] = [];
  for (let index = 0; index < CUSTOMERS; index += 1) {
    const token = await service.signIn(`+79000001${String(index).padStart(3, '0')}`);
    customers.push(new Customer(service, shop, token));
  }
  const placed = (): number => customers.flatMap((each) => each.acknowledged).length;

  let striking = true;
  const traffic = customers.map(async (customer) => {
    while (striking) await customer.orderOnce();
  });
  const strikes = async (): Promise<void> => {
    for (let round = 0; round < rounds; round += 1) {
      // A strike counts only once orders are flowing again.
      for (const before = placed(); placed() < before + 2 * CUSTOMERS;) await pause(20);
      await pause(randomInt(100, 700));
      await strike(service, round);
    }
    striking = false;
  };
  await Promise.all([strikes(), ...traffic]);

  for (const customer of customers) await customer.audit();
  const { cut, unavailable } = service.retried;
  assert.ok(cut + unavailable > 0, 'No request met a failure');
  console.log(
    `${name}: ${rounds} rounds, ${placed()} orders, none lost or doubled ` +
      `(retried: ${cut} without an answer, ${unavailable} after a 503)`,
  );
  await service.close();
}

// Exiting, rather than dying, takes the servers and their data along.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

const SECRET = randomUUID();

await drill({
  name: 'kill -9, embedded',
  settings: { DATA_DIR: scratchFolder() },
  processes: 1,
  rounds: ROUNDS,
  strike: (service) => service.killAndStart(0),
});

const steady = await startPostgres();
await drill({
  name: 'kill -9, two processes on PostgreSQL',
  settings: { DATABASE_URL: steady.url, SECRET },
  processes: 2,
  rounds: ROUNDS,
  strike: (service, round) => service.killAndStart(round % 2),
});
await steady.remove();

const crashing = await startPostgres();
await drill({
  name: 'crash of PostgreSQL under two processes',
  settings: { DATABASE_URL: crashing.url, SECRET },
  processes: 2,
  rounds: Math.ceil(ROUNDS / 4),
  strike: async () => {
    await crashing.crash();
    await pause(1000);
    await crashing.start();
  },
});
await crashing.remove();
