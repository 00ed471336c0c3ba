import { StoppableClock } from '../../clock';
import { buildDemo } from '../../demo/demo';
import { clientOf, openTestEngine } from './site';

/** The demo on loopback, with a clock that moves only by `pass`. */
export async function startDemo(now: string, webAppDir?: string) {
  const [engine, clock] = [await openTestEngine(), new StoppableClock()];
  clock.stoppedAt = Date.parse(now);
  const demo = await buildDemo(engine, webAppDir, clock);
  const url = await demo.api.listen({ host: '127.0.0.1', port: 0 });
  const guest = clientOf(url);
  return {
    ...{ url, guest, clock, catalog: demo.context.catalog },
    async pass(ms: number) {
      clock.stoppedAt! += ms;
      await demo.tick();
    },
    async suggested() {
      return guest.ok.get(`/boxers/${(await guest.ok.get('/demo')).demo.suggestion.id}`);
    },
    async signIn(phone: string, lang = 'ru') {
      await guest.ok.post('/auth/code', { phone, lang });
      const { message } = await guest.ok.get(`/demo/message?phone=${encodeURIComponent(phone)}`);
      return clientOf(url, (await guest.ok.post('/auth/verify', { phone, code: message.code })).token);
    },
    async close() {
      const closing = demo.api.close();
      demo.api.server.closeAllConnections();
      await closing;
      await engine.close();
    },
  };
}
