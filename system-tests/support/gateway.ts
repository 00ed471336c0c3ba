import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { clientOf } from '../../backend/tests/support/site';

let phones = 0;

/** A messenger gateway on loopback that keeps what it is sent. `answer` can be replaced to fail or stall it. */
export async function startGateway() {
  const server = createServer(async (request, response) => {
    const message = await json(request).catch(() => undefined);
    if (message) gateway.messages.push(message);
    await gateway.answer(response);
  }).unref();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const gateway = {
    messages: [],
    answer: (response): unknown => response.end(),
    env: {
      GATEWAY_URL: `http://127.0.0.1:${server.address().port}`,
      GATEWAY_SECRET: 'shared-with-the-gateway',
      GATEWAY_ALERTS: 'true',
    },
    async signIn(url: string) {
      const phone = `+7702${String(++phones).padStart(7, '0')}`;
      await clientOf(url).ok.post('/auth/code', { phone });
      const { code } = gateway.messages.findLast((message) => message.phone === phone);
      const { token } = await clientOf(url).ok.post('/auth/verify', { phone, code });
      return { ...clientOf(url, token), token, phone, code };
    },
  };
  return gateway;
}
