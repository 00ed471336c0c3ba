import '../services/texts';
import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AlertBridge } from '../components/alerts/AlertBridge';
import { CrashGuard } from '../components/frame/CrashGuard';
import { useLook } from '../components/theme';
import { TYPEFACE_FILES } from '../components/theme/type';
import { keepSavingCache, restoreCache } from '../services/offlineCache';
import { matchSurroundings } from '../services/surroundings';
import { readToken } from '../services/tokenStorage';
import { useAccount } from '../store/account';
import { useLanguage } from '../store/preferences';
import { readStores } from '../store/stored';
import { fetchLaterScreens } from './later';
import { Navigator } from './Navigator';
import { Shell } from './Shell';

/** Lets the first screen's own requests go first. */
const LATER_SCREENS_MS = 500;

void preventAutoHideAsync();

async function restoreAccountAndCache(): Promise<void> {
  const token = await readToken();
  useAccount.setState({ token });
  await restoreCache(token !== null);
}

/** The start reads only what is on the device, and goes ahead even if some of that fails. */
function useStarted(): boolean {
  const [started, setStarted] = useState(false);
  useEffect(() => {
    void Promise.allSettled([loadAsync(TYPEFACE_FILES), readStores(), restoreAccountAndCache()]).then(() =>
      setStarted(true),
    );
  }, []);
  useEffect(() => {
    if (!started) return;
    hide();
    setTimeout(fetchLaterScreens, LATER_SCREENS_MS);
    return keepSavingCache();
  }, [started]);
  return started;
}

export function App(): ReactNode {
  const started = useStarted();
  const { colors, dark } = useLook();
  const lang = useLanguage();
  useEffect(() => matchSurroundings({ page: colors.page, dark, lang }), [colors, dark, lang]);
  if (!started) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <CrashGuard>
        <Shell whenReady={<AlertBridge />}>
          <Navigator />
        </Shell>
      </CrashGuard>
    </SafeAreaProvider>
  );
}
