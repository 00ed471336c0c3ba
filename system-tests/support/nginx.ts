import { chmod, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { vi } from 'vitest';
import { freePort } from '../../backend/tests/support/postgres';
import { launch, ROOT } from './processes';

/** The system's nginx on the project's own file. Only addresses and paths differ, and a port without TLS is added. */
export async function startNginx([first, second]: string[]) {
  const folder = await mkdtemp(join(tmpdir(), 'boxing-nginx-'));
  // Its workers run as another user when the tests run as root.
  await chmod(folder, 0o755);
  const [plain, secure, redirecting] = [await freePort(), await freePort(), await freePort()];
  const subject = '-subj /CN=localhost -addext subjectAltName=IP:127.0.0.1';
  const certify = `openssl req -x509 -newkey rsa:2048 -nodes -keyout privkey.pem -out fullchain.pem ${subject}`;
  await launch(certify.split(' '), {}, folder).ended;

  const spools = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (use) => `${use}_temp_path ${folder}/${use};`,
  );
  const config = (await readFile(join(ROOT, 'nginx/nginx.conf'), 'utf8'))
    .replace('server-1:8080', new URL(first).host)
    .replace('server-2:8080', new URL(second).host)
    .replace('listen 80', `listen 127.0.0.1:${redirecting}`)
    .replace('listen 443', `listen 127.0.0.1:${plain}; listen 127.0.0.1:${secure}`)
    .replace(/\/etc\/nginx\/certificates|\/var\/log\/nginx|\/run/g, folder)
    .replace('http {', `http { ${spools.join(' ')}`);
  await writeFile(join(folder, 'nginx.conf'), config);
  const nginx = launch([
    '/usr/sbin/nginx',
    '-e',
    'stderr',
    '-c',
    join(folder, 'nginx.conf'),
    '-g',
    'daemon off;',
  ]);

  const url = `http://127.0.0.1:${plain}`;
  await vi.waitFor(() => fetch(url).catch(() => Promise.reject(new Error(nginx.output()))), 15_000);
  return {
    url,
    secureUrl: `https://127.0.0.1:${secure}`,
    redirectingUrl: `http://127.0.0.1:${redirecting}`,
    certificate: await readFile(join(folder, 'fullchain.pem')),
    logs: async () => nginx.output() + (await readFile(join(folder, 'access.log'), 'utf8')),
    async stop() {
      await nginx.stop();
      await rm(folder, { recursive: true });
    },
  };
}
