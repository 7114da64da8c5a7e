import { FileFault } from '../read-text';
import { blind } from './commands/blind';
import { check } from './commands/check';
import { UsageFault, type Command } from './commands/command';
import { compare } from './commands/compare';
import { exportBank } from './commands/export';
import { mark } from './commands/mark';
import { offers } from './commands/offers';
import { release } from './commands/release';
import { review } from './commands/review';
import { stats } from './commands/stats';

const COMMANDS = new Map<string, Command>(
  Object.entries({
    check,
    stats,
    review,
    export: exportBank,
    mark,
    blind,
    offers,
    compare,
    release,
  }),
);

const USAGE = `Usage: npm run -s bank -- <command>

  check [folder]   Check all the content, or the items of one folder or file
  stats            Count the items by type, skill, theme and source
  review [file]    Write a printable page for a teacher (default: bank-review.html)
  export           Print every bundled exercise as one JSON array
  mark             Read JSON Lines of {"answers": [...], "typed": "..."}; print true or false
  blind [--type N] [--form F] [--sample N --seed S]
                   Print original items without their keys, as JSON Lines
  offers <file>    Print a solver's typed answers, unlabelled, for a blind judge
  compare <file>   Hold a solver's or a judge's JSON Lines against the keys
  release [--retire ID]... [--rewrite ID]...
                   Record the current ids as permanent`;

async function run([name = '', ...args]: string[]): Promise<void> {
  const command = COMMANDS.get(name);
  if (!command) throw new UsageFault(name ? `Unknown command "${name}".` : 'Name a command.');
  const { lines, failed } = await command(args);
  // Setting the code lets a pipe drain, which process.exit would cut short.
  process.exitCode = failed ? 1 : 0;
  process.stdout.write(lines.map((line) => `${line}\n`).join(''));
}

function report(error: Error): void {
  const isUsage = error instanceof UsageFault;
  const isExpected = isUsage || error instanceof FileFault || 'syscall' in error;
  console.error(isExpected ? error.message : error);
  if (isUsage) console.error(`\n${USAGE}`);
  process.exitCode = isUsage ? 2 : 1;
}

// A reader such as `head` may close the pipe once it has seen enough.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') report(error);
});

run(process.argv.slice(2)).catch(report);
