import { program } from 'commander';
import { readEnvironment } from '../platform/settings';
import { demo } from './demo';

program.name('yuzhny-stol');
program
  .command('demo')
  .description('run on invented data in memory')
  .action(() => demo(readEnvironment(process.env)));
await program.parseAsync();
