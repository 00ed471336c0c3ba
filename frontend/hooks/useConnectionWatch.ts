import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { apiUrl, checkConnection, HEALTH_PATH } from '../services/http';
import { refreshSoon } from '../services/live/refresh';
import { POLL_MS } from '../services/live/stayLive';
import { useConnection } from '../store/connection';

function watchNetwork(): () => void {
  // Left alone, netinfo would poll a third party. Here it only says when it is worth asking our backend.
  NetInfo.configure({ reachabilityUrl: apiUrl(HEALTH_PATH), reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false || useConnection.getState().offline) void checkConnection();
  });
}

function watchForeground(): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    useConnection.setState({ foreground: state !== 'background' });
  });
  return () => subscription.remove();
}

function refreshOnReturn(): () => void {
  return useConnection.subscribe((now, before) => {
    const woke = now.foreground && !before.foreground;
    if (woke && now.offline) void checkConnection();
    else if (woke || (before.offline && !now.offline)) refreshSoon(() => true);
  });
}

/** Notices sleep and loss of signal, and reads everything again when either ends. */
export function useConnectionWatch(): void {
  useEffect(() => watchNetwork(), []);
  useEffect(() => watchForeground(), []);
  useEffect(() => refreshOnReturn(), []);

  const waiting = useConnection(({ offline, foreground }) => offline && foreground);
  useEffect(() => {
    if (!waiting) return;
    const timer = setInterval(checkConnection, POLL_MS);
    return () => clearInterval(timer);
  }, [waiting]);
}
