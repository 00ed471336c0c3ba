import type { Command } from 'commander';
import { systemClock } from '../clock';
import { nameOf, openStore } from '../database/store';
import { gatewayMessenger } from '../messenger/gateway';
import { buildServer } from '../server';
import { builtWebApp, listenUntilStopped } from './running';
import { readServeSettings } from './settings';

async function serve(): Promise<void> {
  const { location, gateway, settings, ...where } = readServeSettings();
  const webAppDir = builtWebApp();
  const engine = await openStore(location);
  const { api } = await buildServer({
    engine,
    clock: systemClock,
    messenger: gateway && gatewayMessenger(gateway),
    settings: { ...settings, webAppDir },
  });
  const address = await listenUntilStopped(api, where, () => engine.close());

  console.log(`Serving at ${address}, with data in ${nameOf(location)}.`);
  if (!gateway) console.log('Sign-in is off until GATEWAY_URL and GATEWAY_SECRET are set.');
  if (!webAppDir) console.log('Only the API is served until `npm run build` has built the web app.');
}

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('run the real server, with data on disk or in PostgreSQL')
    .addHelpText(
      'after',
      `
Settings are environment variables; docs/operating.md has them all.
  ORGANIZER_KEY                required: the key of the organizers' panel
  HOST, PORT                   where to listen (127.0.0.1, 8080)
  DATA_DIR                     the embedded database's folder (./data)
  DATABASE_URL                 a PostgreSQL database to use instead
  PUBLIC_URL                   the address that people open
  GATEWAY_URL, GATEWAY_SECRET  the messenger gateway that carries sign-in codes`,
    )
    .action(serve);
}
