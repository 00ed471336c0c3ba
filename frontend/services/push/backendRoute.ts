import type { Notice } from '@boxing/core/schemas/account';
import { QueryObserver } from '@tanstack/react-query';
import { queries } from '../../hooks/queries';
import { createStored } from '../../store/stored';
import { onLiveEvent } from '../live/stayLive';
import { queryClient } from '../queryClient';

const useDevice = createStored<{ id: string | null }>('device', { id: null });

/** Names this installation. It is no secret: the sign-in token guards the alerts. */
export function deviceToken(kind: string): string {
  const id = useDevice.getState().id ?? Date.now().toString(36) + Math.random().toString(36).slice(2);
  useDevice.setState({ id });
  return `${kind}:${id}`;
}

/** Alerts come on the stream, and through the inbox, which is polled while the stream is down. */
export function onBackendAlerts(handler: (notices: Notice[]) => void): () => void {
  const stopStream = onLiveEvent((event) => event.type === 'alerts' && handler(event.notifications));
  const stopInbox = new QueryObserver(queryClient, queries.inbox).subscribe(
    ({ data }) => data && handler(data.notifications),
  );
  return () => {
    stopStream();
    stopInbox();
  };
}
