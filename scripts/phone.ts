// The demo on the local network, and Expo's dev server pointed at it.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { ServerProcess } from '../server/testing/server-process';
import { appFolder, expoCommand } from './project';

/** Home routers mostly give 192.168.x.x, while containers and VPNs take the other ranges. */
function localAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces())
    .flatMap((each) => each ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  return addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0];
}

const HOST = process.env.HOST && process.env.HOST !== '0.0.0.0' ? process.env.HOST : localAddress();
if (!HOST) {
  console.error('This computer is on no network. Join the one that the phone is on, or set HOST.');
  process.exit(1);
}

const demo = new ServerProcess(['demo'], { HOST, PORT: process.env.PORT || '3000' });
const origin = await demo.origin().catch(({ message }: Error) => {
  console.error(message);
  process.exit(1);
});
console.log(
  `${demo.output}The phone must be able to open ${origin}/api/health. If it cannot, set HOST.\n`,
);

// `run:android` and `run:ios` build and install the app first, and then serve it as `start` does.
const words = process.argv.slice(2);
if (!words[0]?.startsWith('run:')) words.unshift('start');

const expo = spawn(process.execPath, [expoCommand(), ...words], {
  cwd: appFolder,
  env: { ...process.env, EXPO_PUBLIC_API_URL: origin, REACT_NATIVE_PACKAGER_HOSTNAME: HOST },
  stdio: 'inherit',
});
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
const [status] = await once(expo, 'exit');
await demo.stop();
process.exitCode = status ?? 0;
