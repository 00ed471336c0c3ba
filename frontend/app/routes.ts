import {
  createNavigationContainerRef,
  useNavigation,
  useRoute,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { CoachParams } from './coach/params';

export type TabParams = {
  Tournaments: undefined;
  /** `q` fills the field; an empty one clears and focuses it. */
  Search: { q?: string } | undefined;
  Following: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** The Search tab's screen, pushed over a tournament. */
  Search: { tournamentId?: string; q?: string };
  Tournament: { id: string; tab?: 'brackets' | 'schedule' | 'next'; categoryId?: string };
  Boxer: { id: string };
  Bout: { id: string };
  Board: { tournamentId: string; ring: number };
  Inbox: undefined;
  SignIn: { reason?: 'follow' } | undefined;
  Role: undefined;
  Coach: NavigatorScreenParams<CoachParams> | undefined;
};

export type TabName = keyof TabParams;

/** For code outside a screen. */
export const navigationRef = createNavigationContainerRef<StackParams>();

/** Open pages with `push`, so that Back retraces the way from boxer to opponent to bout. */
export function useStack(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}

export function useParams<Name extends keyof StackParams>(): NonNullable<StackParams[Name]> {
  return (useRoute().params ?? {}) as NonNullable<StackParams[Name]>;
}

/** Closes any pushed pages and shows a tab. */
export function openTab<Name extends TabName>(screen: Name, params?: TabParams[Name]): void {
  navigationRef.navigate('Tabs', { screen, params } as StackParams['Tabs'], { pop: true });
}
