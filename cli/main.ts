#!/usr/bin/env node
import { Command, CommanderError, InvalidArgumentError, Option } from 'commander';
import { CHOOSABLE_ROLES, type Column } from '@/formats/lists/list';
import { description, version } from '../package.json';

const DEFAULT_PORT = 8437;
const FAILURE = 1;
const WRONG_CALL = 2;

/** Loads a command only when it is called, so that none waits for another's libraries. */
function lazily<Args extends unknown[]>(
  load: () => Promise<{ run(...args: Args): Promise<void> }>,
): (...args: Args) => Promise<void> {
  return async (...args) => (await load()).run(...args);
}

function wholeNumber(text: string): number {
  if (!/^\d+$/.test(text)) throw new InvalidArgumentError('It must be a whole number.');
  return Number(text);
}

function portNumber(text: string): number {
  const port = wholeNumber(text);
  if (port > 65535) throw new InvalidArgumentError('It must be at most 65535.');
  return port;
}

function addColumn(text: string, columns: Column[] = []): Column[] {
  const [, name, field] = /^(.+)=(\w+)$/.exec(text) ?? [];
  const role = CHOOSABLE_ROLES.find((each) => each === field);
  if (name && role) return [...columns, { name, role }];
  throw new InvalidArgumentError(`After "=" comes one of: ${CHOOSABLE_ROLES.join(', ')}.`);
}

const program = new Command('expiry-vault')
  .description(description)
  .version(version)
  .addHelpText('after', '\nA password comes from a hidden prompt, or from VAULT_PASSWORD.')
  .showHelpAfterError('Add --help to see how to call it.')
  .exitOverride();

program
  .command('serve', { isDefault: true })
  .description('serve the browser app to this computer alone')
  .addOption(
    new Option('--port <number>', 'a browser keeps a separate vault for each port')
      .env('PORT')
      .default(DEFAULT_PORT)
      .argParser(portNumber),
  )
  .action(lazily(() => import('./commands/serve')));

program
  .command('verify')
  .description('read every byte, and say whether the backup would restore')
  .argument('<backup>')
  .action(lazily(() => import('./commands/verify')));

program
  .command('list')
  .description("show a backup's documents, by expiry")
  .argument('<backup>')
  .option('--within <days>', 'only those that are due within this many days, or past', wholeNumber)
  .option('--json', 'print one JSON array')
  .action(lazily(() => import('./commands/list')));

program
  .command('extract')
  .description("write a backup's files as Category/Title.ext, with an index.csv")
  .argument('<backup>')
  .argument('<folder>', 'nothing in it is overwritten')
  .action(lazily(() => import('./commands/extract')));

program
  .command('calendar')
  .description("print a backup's dates as an iCalendar file")
  .argument('<backup>')
  .action(lazily(() => import('./commands/calendar')));

program
  .command('read')
  .description('show the expiry date and other fields that it reads from each PDF or photo')
  .argument('<file...>')
  .option('--json', 'print one JSON array')
  .action(lazily(() => import('./commands/read')));

program
  .command('pack')
  .description(
    'make a backup from files, folders, spreadsheets and exports, ready to merge in the app',
  )
  .argument('<source...>')
  .option('--out <backup>', 'the file to write')
  .option('--no-read', "don't read dates from the pages")
  .addOption(
    new Option('--date-order <order>', "for a list whose dates don't show it").choices([
      'day-first',
      'month-first',
    ]),
  )
  .option('--column <name=field>', 'what a column holds, as in "Ends=expiryDate"', addColumn)
  .option('--dry-run', 'only show the documents')
  .option('--json', 'print the documents as one JSON array')
  .action(lazily(() => import('./commands/pack')));

// A reader such as `head` may leave before the end.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

program.parseAsync().catch(async (error: unknown) => {
  if (error instanceof CommanderError) {
    process.exitCode = error.exitCode && WRONG_CALL;
    return;
  }
  const { describeFailure, warn } = await import('./terminal');
  warn(describeFailure(error));
  process.exitCode = FAILURE;
});
