import { spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, openSync } from 'node:fs';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';

const LINES = 20_000;

/** Logs megabytes over many turns of the event loop, then says on standard error that it lives. */
const program = `
  import { setImmediate } from 'node:timers/promises';
  import { createLogger } from ${JSON.stringify(new URL('logging.ts', import.meta.url))};
  const log = createLogger('info');
  for (let line = 1; line <= Number(process.argv[1]); line += 1) {
    log.info('x'.repeat(200) + line);
    if (line % 100 === 0) await setImmediate();
  }
  console.error('alive, with', process.stdout.writableLength < 2e6 ? 'little' : 'much', 'waiting');
  process.exit(0);`;

function run(lines: number, output: number | 'pipe') {
  const stdio: StdioOptions = ['ignore', output, 'pipe'];
  const words = ['--import', 'tsx', '--input-type=module', '-e', program, String(lines)];
  const child = spawn(process.execPath, words, { stdio, timeout: 60_000, killSignal: 'SIGKILL' });
  const ended = Promise.all([once(child, 'exit'), text(child.stderr!)]);
  return { child, ended: ended.then(([[code], said]) => [code, said.trim()]) };
}

test('the last lines are written when the process ends', async () => {
  const lines = (await text(run(3, 'pipe').child.stdout!)).trim().split('\n');
  expect(lines).toHaveLength(3);
  expect(JSON.parse(lines[2]!)).toMatchObject({ time: expect.stringMatching(/^\d{4}-.*Z$/) });
});

test.skipIf(!existsSync('/dev/full'))('with its disk full, the log drops lines', async () => {
  const { ended } = run(LINES, openSync('/dev/full', 'w'));
  expect(await ended).toEqual([0, 'alive, with little waiting']);
});

test('so it does when nothing reads it', async () => {
  expect(await run(LINES, 'pipe').ended).toEqual([0, 'alive, with little waiting']);
});
