#!/usr/bin/env node
import { Command } from 'commander';
import { version } from '../../package.json';
import { plainError } from '../database/errors';
import { addDemoCommand } from './demo';
import { addOperatorCommands } from './operator';
import { addBackupCommand } from './backup';
import { addRestoreCommand } from './restore';
import { addServeCommand } from './serve';

const program = new Command('boxing-tournament')
  .description('Brackets, schedule and ring alerts for amateur boxing tournaments.')
  .version(version)
  .showHelpAfterError('Add --help to see what it takes.');

addDemoCommand(program);
addServeCommand(program);
addBackupCommand(program);
addRestoreCommand(program);
addOperatorCommands(program);

await program.parseAsync().catch((error: Error) => {
  console.error(plainError(error).message);
  process.exit(1);
});
