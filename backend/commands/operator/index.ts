import type { Command } from 'commander';
import { addClubCommands } from './clubs';
import { addEntryCommands, addTournamentsCommand } from './entries';
import { addImportCommand } from './import';
import { addClaimCommands, addCoachCommands, addStaffCommands } from './people';

export function addOperatorCommands(program: Command): void {
  program.commandsGroup(
    'Through a running server (set ORGANIZER_KEY, and SERVER_URL unless it is on this machine):',
  );
  for (const add of [
    addImportCommand,
    addTournamentsCommand,
    addClubCommands,
    addCoachCommands,
    addEntryCommands,
    addStaffCommands,
    addClaimCommands,
  ])
    add(program);
}
