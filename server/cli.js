#!/usr/bin/env node
import { createRequire } from 'node:module';
import { Option, program } from 'commander';
import { GOVERNMENT_LEVELS } from '../rules/vocabulary.js';
import { addGovernment, listLeadOfficers, resetAccountPassword } from './commands/accounts.js';
import { afterRestore, backup, restore } from './commands/backup.js';
import { rebuild } from './commands/rebuild.js';
import { readSettings } from './settings.js';

const { description, version } = createRequire(import.meta.url)('../package.json');

const SETTINGS_HELP = `
Settings, from the environment:
  PORT           default 3000
  HOST           default 127.0.0.1
  DATA_DIR       the folder for SQLite; default: your standard data folder
  DATABASE_URL   postgres://..., to use PostgreSQL instead
  BACKUP_DIR     the folder for nightly backups; default on SQLite: DATA_DIR/backups
  TRUST_PROXY    addresses of the proxies whose X-Forwarded headers are believed
  SENTRY_DSN     turns on the app's crash reports`;

const withSettings =
  (command) =>
  (...args) =>
    command(readSettings(), ...args);

// Every file that a command makes is its owner's alone.
process.umask(0o077);

program.name('food-hygiene').description(description).version(version);
program.addHelpText('after', SETTINGS_HELP);

program
  .command('serve')
  .description('serve the web app and the API')
  .action(async () => (await import('./commands/serve.js')).serve(readSettings()));

program
  .command('add-government')
  .description('add a local government with the starter checklist and a lead officer')
  .requiredOption('--name <name>', 'its name')
  .addOption(new Option('--level <level>').choices(GOVERNMENT_LEVELS).makeOptionMandatory())
  .requiredOption('--login <id>', "the lead officer's ID")
  .option('--display-name <name>', "the lead officer's name on reports; default: the ID")
  .option('--time-zone <zone>', 'default Asia/Seoul')
  .option('--json', 'print {loginId, temporaryPassword}')
  .action(withSettings(addGovernment));

program
  .command('reset-password <id>')
  .description('give an account a new temporary password, and sign it out everywhere')
  .option('--json', 'print {loginId, temporaryPassword}')
  .action(withSettings(resetAccountPassword));

program
  .command('accounts')
  .description("list each government's lead officers")
  .action(withSettings(listLeadOfficers));

program
  .command('backup <file>')
  .description('copy everything into one file; the server may keep running')
  .option('--overwrite', 'replace the file if it exists')
  .action(withSettings(backup));

program
  .command('restore <file>')
  .description('load a backup into SQLite or PostgreSQL; stop the server first')
  .option('--overwrite', 'replace the data that is there')
  .option('--keep-sign-ins', 'for a move: leave everyone signed in')
  .action(withSettings(restore));

program
  .command('after-restore')
  .description('after a restore by other means, such as pg_restore: end sign-ins and tell devices')
  .action(withSettings(afterRestore));

program
  .command('rebuild')
  .description("recompute every premises' standing from its records; the server may keep running")
  .option('--json', 'print {premises, changed}')
  .action(withSettings(rebuild));

try {
  await program.parseAsync();
} catch (error) {
  console.error(`food-hygiene: ${error.message || error.code}`);
  process.exitCode = 1;
}
