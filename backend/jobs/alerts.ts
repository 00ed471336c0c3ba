import { coalesced } from '../coalesced';
import type { Context } from '../context';
import { streamBatch } from '../listeners/alert-streams';
import { backlogOf, type Backlog } from '../services/alerts/outbox';
import { ALERTS_CHANNEL } from '../services/alerts/record';
import { deliver } from './deliver';
import { sweep } from './sweep';

const TICK_MS = 5000;

export interface AlertJobs {
  /** Resolves once everything due by now has been sent. */
  runDue(): Promise<void>;
  /** Messages that the gateway has yet to take. */
  backlog(): Promise<Backlog>;
  stop(): Promise<void>;
}

/** The sweep and the delivery run apart, so that a slow gateway never holds up a ring alert on a stream. */
export async function startAlertJobs(context: Context): Promise<AlertJobs> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const runSweep = coalesced(async () => (signal.aborted ? undefined : sweep(context)));
  const runDelivery = coalesced(() => deliver(context, signal));
  let streamed: Promise<void> = Promise.resolve();
  const logged = (job: Promise<void>): Promise<void> =>
    job.catch((error: unknown) => context.log.warn({ err: error }, 'An alert job failed.'));

  await context.engine.listen(ALERTS_CHANNEL, (batch) => {
    if (signal.aborted) return;
    if (batch) streamed = logged(streamed.then(() => streamBatch(context, batch)));
    void logged(runDelivery());
  });
  const tick = (): Promise<unknown> => Promise.all([logged(runSweep()), logged(runDelivery())]);
  const timer = setInterval(tick, TICK_MS).unref();
  void tick();

  return {
    async runDue() {
      await runSweep();
      await Promise.all([runDelivery(), streamed]);
    },
    backlog: () => backlogOf(context),
    async stop() {
      clearInterval(timer);
      stopping.abort();
      await Promise.all([tick(), streamed]);
    },
  };
}
