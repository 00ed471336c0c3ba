import { Refusal } from '@boxing/core/refusal';
import { id } from '@boxing/core/schemas/fields';
import { InvalidArgumentError } from 'commander';
import { ruleText } from '../../sheets/field-rules';
import { connect, type Call } from '../client';
import { isPrivateChannel, readPort } from '../settings';
import { inertLines } from './terminal';

function serverAddress(): string {
  const address = process.env.SERVER_URL?.trim() || `http://127.0.0.1:${readPort()}`;
  if (URL.canParse(address) && isPrivateChannel(new URL(address))) return new URL(address).origin;
  throw new Error(
    'SERVER_URL must be an address such as https://boxing.example. The organizer key goes there, so http:// is for this machine only.',
  );
}

function openServer(): Call {
  const [address, key] = [serverAddress(), process.env.ORGANIZER_KEY?.trim()];
  if (!key || !/^[!-~]+$/.test(key))
    throw new Error('Set ORGANIZER_KEY to the key that the server was started with.');
  const call = connect(address, key);
  return <T>(method: string, path: string, body?: unknown) =>
    call<T>(method, path, body).catch((error: unknown) => {
      if (error instanceof Refusal) throw error;
      throw new Error(
        `No Boxing Tournament server answers at ${address}. Start it with \`serve\`, or set SERVER_URL.`,
      );
    });
}

/** Each broken rule of a refusal on a line of its own. `placeOf` may give a field's path a better name. */
export function refusalLines(
  { body }: Refusal,
  placeOf: (path: string) => string | undefined = () => undefined,
): string[] {
  const problems = Object.entries(body.fields ?? {}).reverse();
  if (problems.length === 0) return [body.message];
  return problems.map(
    ([path, problem]) => `${placeOf(path) ?? (path || 'The document')}: ${ruleText(problem)}`,
  );
}

/** Makes a command's action out of work with the running server. */
export function withServer<Args extends unknown[]>(
  work: (call: Call, ...args: Args) => Promise<void>,
): (...args: Args) => Promise<void> {
  return async (...args) => {
    try {
      await work(openServer(), ...args);
    } catch (error) {
      throw new Error(
        inertLines(error instanceof Refusal ? refusalLines(error).join('\n') : (error as Error).message),
      );
    }
  };
}

/** An id goes into a request's path, so nothing else may pass for one. */
export function anId(typed: string): string {
  if (!id.safeParse(typed).success) throw new InvalidArgumentError(`It ${ruleText('id')}`);
  return typed;
}
