import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useConnection } from '../../store/connection';

function WakeLock(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** A browser drops the lock whenever its tab is hidden, so it is taken again on each return. */
export function KeepAwake(): ReactNode {
  return useConnection((connection) => connection.foreground) && <WakeLock />;
}
