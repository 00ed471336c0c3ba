import { useState, type ReactNode } from 'react';
import { Platform, RefreshControl, ScrollView, type ScrollViewProps } from 'react-native';
import { useLook } from '../theme';

export type Refresh = () => Promise<unknown>;

/** What every scrolling area shares: taps work with the keyboard open, and a pull calls `onRefresh`. */
export function useScrollProps(onRefresh?: Refresh): Omit<ScrollViewProps, 'style'> {
  const { colors } = useLook();
  const [refreshing, setRefreshing] = useState(false);
  // In a browser the area takes the focus, so that a keyboard can scroll it.
  if (Platform.OS === 'web') return { keyboardShouldPersistTaps: 'handled', tabIndex: 0 };
  return {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        tintColor={colors.green}
        colors={[colors.green]}
        progressBackgroundColor={colors.raised}
        onRefresh={() => {
          setRefreshing(true);
          void onRefresh().finally(() => setRefreshing(false));
        }}
      />
    ),
  };
}

export function Scroll({ onRefresh, ...rest }: ScrollViewProps & { onRefresh?: Refresh }): ReactNode {
  return <ScrollView {...useScrollProps(onRefresh)} {...rest} />;
}
