#!/usr/bin/env node
import { program } from 'commander';

/** Loads a command only when it runs, so that short commands do not load the whole server. */
const run =
  (file) =>
  async (...args) =>
    (await import(`./commands/${file}`)).default(...args);

program
  .name('owner-messaging')
  .description('The Owner Messaging server. Settings come from the environment.');

program
  .command('serve')
  .description('migrate the database, then serve the API and the web app')
  .action(run('serve.js'));

program
  .command('company')
  .description('manage companies')
  .command('create')
  .description('create a company and its first manager')
  .requiredOption('--name <name>', 'the company name that owners see')
  .requiredOption('--manager <email>', 'the first manager’s email address')
  .option('--manager-name <name>', 'the name that owners see for them; otherwise the app asks')
  .action(run('createCompany.js'));

program
  .command('backup <file>')
  .description('write the database and files to one archive, while the server runs')
  .action(run('backup.js'));

program
  .command('restore <file>')
  .description('fill an empty DATA_DIR and database from a backup')
  .action(run('restore.js'));

await program.parseAsync().catch((error) => program.error(error.message));
