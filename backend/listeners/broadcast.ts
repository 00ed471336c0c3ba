import type { Context } from '../context';
import { eventsOf } from '../resources/events';
import { tournamentTopic, userTopic } from './streams';

export const SIGN_OUT_CHANNEL = 'sign_out';

/** Tells this process's streams of every write, whichever process made it. */
export async function startBroadcast({ catalog, clock, streams, engine }: Context): Promise<void> {
  catalog.onChange(({ tournaments }) => {
    for (const change of tournaments) {
      const topic = tournamentTopic(change.id);
      if (streams.readers(topic) > 0) streams.send(topic, eventsOf(catalog, change, clock.now()));
    }
  });
  // A stream is authorized only when it opens. Those that are still entitled reconnect, and refetch what they missed.
  await engine.listen(SIGN_OUT_CHANNEL, (userId) =>
    streams.disconnect(userId ? userTopic(userId) : undefined),
  );
}
