import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Toasts } from '../components/kit';
import { useLook } from '../components/theme';
import { useAccountWatch } from '../hooks/useAccountWatch';
import { useConnectionWatch } from '../hooks/useConnectionWatch';
import { useStream } from '../hooks/useLive';
import { queryClient } from '../services/queryClient';
import { navigationRef } from './routes';
import { appLinks } from './links';

function Watchers(): ReactNode {
  useConnectionWatch();
  useAccountWatch();
  useStream();
  return null;
}

interface ShellProps {
  /** The navigator. */
  children: ReactNode;
  /** Mounted once the navigator is ready, so it may navigate from its first effect. */
  whenReady?: ReactNode;
}

/** What every screen stands on: server data, the connection, links and toasts. */
export function Shell({ children, whenReady }: ShellProps): ReactNode {
  const { t } = useTranslation();
  const { colors, dark } = useLook();
  const [links] = useState(appLinks);
  const [ready, setReady] = useState(false);
  const base = dark ? DarkTheme : DefaultTheme;
  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <NavigationContainer
        ref={navigationRef}
        linking={links}
        theme={{ ...base, colors: { ...base.colors, background: colors.page, card: colors.card } }}
        documentTitle={{ formatter: () => `${t('common.appName')} · ${t('common.tagline')}` }}
        onReady={() => setReady(true)}
      >
        {children}
        {ready && <Watchers />}
        {ready && whenReady}
      </NavigationContainer>
      <Toasts />
    </QueryClientProvider>
  );
}
