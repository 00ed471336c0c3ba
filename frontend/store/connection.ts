import { create } from 'zustand';

interface Connection {
  /** Our backend cannot be reached, whatever the phone says of its network. */
  offline: boolean;
  /** The event stream is open and its heartbeat is on time. */
  live: boolean;
  foreground: boolean;
}

export const useConnection = create<Connection>(() => ({ offline: false, live: false, foreground: true }));

export function useOffline(): boolean {
  return useConnection((connection) => connection.offline);
}
