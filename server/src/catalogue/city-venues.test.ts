import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { useTestServer } from '../../testing/test-server';
import { TestVenue } from '../../testing/test-venue';
import { ChangeFeed } from '../database/change-feed';
import { readCityVenues } from './city-venues';

const server = useTestServer();

test('a read between the announcements of one commit keeps no venue that the commit changed', async () => {
  const first = await TestVenue.open(server, { name: 'А' });
  const { cityId } = first.record;
  const second = await TestVenue.open(server, { cityId, name: 'Б' });
  const onTheWay: string[] = [];
  const changes: ChangeFeed = new ChangeFeed(async () => {
    for (const topic of onTheWay.splice(0)) changes.announce(topic);
  });
  const context = { ...server.context, changes };
  const minimums = async () =>
    (await readCityVenues(context, cityId)).venues.map(({ minOrder }) => minOrder);
  expect(await minimums()).toEqual([0, 0]);

  // PostgreSQL announces the city once, after the first venue, and no later word outdates it again.
  await context.db.execute(sql`update venues set min_order = 7 where city_id = ${cityId}`);
  changes.announce(`venue:${first.id}`);
  changes.announce(`city:${cityId}`);
  onTheWay.push(`venue:${second.id}`);

  expect(await minimums()).toEqual([7, 7]);
});
