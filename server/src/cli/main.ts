import { program } from 'commander';
import { readEnvironment } from '../platform/environment';
import { demo } from './demo';
import { start } from './start';

program.name('yuzhny-stol');
program
  .command('demo')
  .description('run on invented data in memory')
  .action(() => demo(readEnvironment(process.env)));
program
  .command('start')
  .description('run the service')
  .action(() => start(readEnvironment(process.env)));
await program.parseAsync();
