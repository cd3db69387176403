import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export type RelayState = 'open' | 'down' | 'hung';

/** Stands between a test's server and its database, so that the test can take the database away. */
export async function openRelay(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const { hostname, port } = url;
  const sockets = new Set<Socket>();
  let state: RelayState = 'open';
  const relay = createServer((near) => {
    if (state === 'down') return near.destroy();
    const far = connect(Number(port), hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ] as const) {
      sockets.add(from);
      from.on('data', (data) => state === 'open' && to.write(data));
      from.on('error', () => undefined).on('close', () => to.destroy());
    }
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  return {
    url: url.href,
    set(next: RelayState): void {
      if (next !== 'hung') sockets.forEach((socket) => socket.destroy());
      state = next;
    },
  };
}
