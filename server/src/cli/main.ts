import { program } from 'commander';
import { CommandError } from '../platform/command-error';
import { readEnvironment } from '../platform/environment';
import { describeError, rootCause } from '../platform/logging';
import { refusalWithin } from '../platform/refusal';
import { backup } from './backup';
import { restore } from './restore';
import { start } from './start';

program
  .name('yuzhny-stol')
  .description('«Южный стол». Settings are environment variables: see docs/deploy.md.');
program
  .command('start')
  .description('run the service')
  .action(() => start(readEnvironment(process.env)));
program
  .command('demo')
  .description('run on invented data in memory')
  .action(async () => {
    // Loaded late, so that the real service never holds the sample data.
    const { demo } = await import('./demo');
    await demo(readEnvironment({ ...process.env, DATABASE_URL: '', SECRET: '' }));
  });
program
  .command('backup')
  .description('copy the whole database into one file, also while the service runs')
  .argument('[file]', 'by default a dated name in this folder')
  .action((file?: string) => backup(readEnvironment(process.env), file));
program
  .command('restore')
  .description('load a backup into a database that holds no data')
  .argument('<file>')
  .action((file: string) => restore(readEnvironment(process.env), file));

function explain(error: unknown): unknown {
  if (error instanceof CommandError) return error.message;
  if (refusalWithin(error)?.code !== 'unavailable') return describeError(error);
  const { message, code } = rootCause(error);
  const store = process.env.DATABASE_URL
    ? 'The PostgreSQL server in DATABASE_URL'
    : 'The embedded database';
  return `${store} cannot be used: ${message || code}`;
}

// Whatever this process writes holds people's data.
process.umask(0o077);
try {
  await program.parseAsync();
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}
