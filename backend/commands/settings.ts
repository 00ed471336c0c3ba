import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { z } from 'zod';
import type { Settings } from '../context';
import type { StoreLocation } from '../database/store';
import type { GatewaySettings } from '../messenger/gateway';

const MIN_SECRET_LENGTH = 16;
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;

/** Whether a secret may be sent there. */
export function isPrivateChannel({ protocol, hostname }: URL): boolean {
  return protocol === 'https:' || (protocol === 'http:' && LOOPBACK.test(hostname));
}

const NEEDS_SECRET = `must be at least ${MIN_SECRET_LENGTH} Latin letters, digits or signs, with no spaces. \`openssl rand -hex 32\` makes one.`;
const secret = z.string(NEEDS_SECRET).regex(new RegExp(`^[!-~]{${MIN_SECRET_LENGTH},}$`), NEEDS_SECRET);

const address = (isRight: (url: URL) => boolean, message: string) =>
  z.string().refine((text) => URL.canParse(text) && isRight(new URL(text)), message);

const list = (isRight: (item: string) => boolean, example: string) =>
  z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .refine((items) => items.every(isRight), `must be a list with commas between, such as ${example}.`);

function isAddressOrRange(text: string): boolean {
  const [ip = '', bits] = text.split('/');
  return isIP(ip) !== 0 && (bits === undefined || (+bits >= 1 && +bits <= (isIP(ip) === 4 ? 32 : 128)));
}

const portVariables = z.object({
  PORT: z
    .string()
    .refine((text) => /^\d+$/.test(text) && +text <= 65535, 'must be a whole number from 0 to 65535.')
    .transform(Number)
    .default(8080),
});

const storeVariables = z.object({
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host:5432/database.')
    .optional(),
});

const serveVariables = z.object({
  ...portVariables.shape,
  ...storeVariables.shape,
  HOST: z.string().default('127.0.0.1'),
  ORGANIZER_KEY: secret,
  PUBLIC_URL: address(
    (url) => /^https?:$/.test(url.protocol) && url.href === `${url.origin}/`,
    'must be an address with no path, such as https://boxing.example.',
  ).optional(),
  GATEWAY_URL: address(
    (url) => isPrivateChannel(url) && !url.username && !url.password,
    'must be an https:// address with no password in it. Sign-in codes go there, so http:// is for this machine only.',
  ).optional(),
  GATEWAY_SECRET: secret.optional(),
  GATEWAY_ALERTS: z.stringbool('must be true or false.').default(false),
  TRUSTED_PROXIES: list(isAddressOrRange, '127.0.0.1,10.0.0.0/8').optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}.`).default('warn'),
  APPLE_APP_IDS: list((id) => /^\w{10}\.[\w.-]+$/.test(id), 'ABCDE12345.kz.boxing.tournament').default([]),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'must look like kz.boxing.tournament.')
    .optional(),
  ANDROID_FINGERPRINTS: list(
    (print) => /^[\dA-F]{2}(:[\dA-F]{2}){31}$/.test(print),
    'the SHA-256 line of `keytool -list -v` (14:6D:…, 32 pairs)',
  ).default([]),
});

/** The first of each pair is of no use without the second. */
const COMPANIONS = [
  ['GATEWAY_URL', 'GATEWAY_SECRET'],
  ['GATEWAY_SECRET', 'GATEWAY_URL'],
  ['GATEWAY_ALERTS', 'GATEWAY_URL'],
  ['ANDROID_PACKAGE', 'ANDROID_FINGERPRINTS'],
  ['ANDROID_FINGERPRINTS', 'ANDROID_PACKAGE'],
] as const;

function refuse(problems: string[]): never {
  throw new Error(['Fix these environment variables:', ...problems].join('\n  '));
}

/** An empty variable counts as unset. Values are never echoed, since several are secret. */
function read<T extends z.ZodType>(schema: T, env: NodeJS.ProcessEnv): z.output<T> {
  const trimmed = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = schema.safeParse(Object.fromEntries(trimmed));
  return error ? refuse(error.issues.map(({ path, message }) => `${String(path[0])} ${message}`)) : data;
}

export function readPort(env = process.env): number {
  return read(portVariables, env).PORT;
}

export function readStoreLocation(env = process.env): StoreLocation {
  const { DATABASE_URL, DATA_DIR } = read(storeVariables, env);
  return DATABASE_URL ? { url: DATABASE_URL } : { folder: resolve(DATA_DIR) };
}

export interface ServeSettings {
  host: string;
  port: number;
  location: StoreLocation;
  gateway: GatewaySettings | null;
  settings: Settings;
}

export function readServeSettings(env = process.env): ServeSettings {
  const given = read(serveVariables, env);
  const isSet = (name: keyof typeof given): boolean => [given[name]].flat().some(Boolean);
  const lonely = COMPANIONS.filter(([name, companion]) => isSet(name) && !isSet(companion));
  if (lonely.length > 0) refuse(lonely.map(([name, companion]) => `${name} needs ${companion} as well.`));

  return {
    host: given.HOST,
    port: given.PORT,
    location: readStoreLocation(env),
    gateway: given.GATEWAY_URL
      ? { url: given.GATEWAY_URL, secret: given.GATEWAY_SECRET!, carriesAlerts: given.GATEWAY_ALERTS }
      : null,
    settings: {
      organizerKey: given.ORGANIZER_KEY,
      addressLimits: true,
      publicUrl: given.PUBLIC_URL && new URL(given.PUBLIC_URL).origin,
      appLinks: {
        appleAppIds: given.APPLE_APP_IDS,
        androidPackage: given.ANDROID_PACKAGE,
        androidFingerprints: given.ANDROID_FINGERPRINTS,
      },
      trustedProxies: given.TRUSTED_PROXIES?.join(','),
      logLevel: given.LOG_LEVEL,
    },
  };
}
