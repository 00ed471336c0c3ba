import { resolve } from 'node:path';
import { expect, test } from 'vitest';
import { readServeSettings } from '../commands/settings';

const ORGANIZER_KEY = '0123456789abcdef';
const GATEWAY_SECRET = 'fedcba9876543210';

test('by default it listens on loopback, keeps data in ./data, and has no gateway and no trusted proxy', () => {
  expect(readServeSettings({ ORGANIZER_KEY, PORT: '', DATABASE_URL: ' ' })).toMatchObject({
    host: '127.0.0.1',
    port: 8080,
    location: { folder: resolve('data') },
    gateway: null,
    settings: { addressLimits: true, trustedProxies: undefined },
  });
});

test('values are read as people type them', () => {
  const typed = { PORT: ' 90 ', PUBLIC_URL: 'https://Boxing.example/', TRUSTED_PROXIES: '::1, 10.0.0.0/8' };
  const gateway = { GATEWAY_URL: 'http://localhost:9000/send', GATEWAY_SECRET, GATEWAY_ALERTS: 'Yes' };
  expect(readServeSettings({ ORGANIZER_KEY, ...typed, ...gateway })).toMatchObject({
    port: 90,
    gateway: { carriesAlerts: true },
    settings: { publicUrl: 'https://boxing.example', trustedProxies: '::1,10.0.0.0/8' },
  });
});

test.each([
  ['ORGANIZER_KEY', ''],
  ['ORGANIZER_KEY', 'too-short'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://user:hidden@host/db'],
  ['PUBLIC_URL', 'boxing.example'],
  ['PUBLIC_URL', 'https://boxing.example/app'],
  ['GATEWAY_URL', 'http://gateway.example'],
  ['GATEWAY_URL', 'http://127.0.0.1.gateway.example'],
  ['GATEWAY_SECRET', ''],
  ['GATEWAY_ALERTS', 'maybe'],
  ['TRUSTED_PROXIES', 'nginx'],
  ['ANDROID_PACKAGE', 'kz.boxing.tournament'],
])('%s=%s is refused by name', (name, value) => {
  const env = { ORGANIZER_KEY, GATEWAY_URL: 'https://gateway.example', GATEWAY_SECRET, [name]: value };
  expect(() => readServeSettings(env)).toThrow(name);
  expect(() => readServeSettings(env)).not.toThrow(/too-short|hidden/);
});
