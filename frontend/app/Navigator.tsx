import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { TabBar } from '../components/frame/TabBar';
import { laterScreen } from './later';
import type { StackParams, TabParams } from './routes';
import { TournamentsScreen } from './tabs/TournamentsScreen';

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();

function Tabs(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Tournaments" component={TournamentsScreen} />
      <Tab.Screen name="Search" getComponent={() => laterScreen('SearchScreen')} />
      <Tab.Screen name="Following" getComponent={() => laterScreen('FollowingScreen')} />
      <Tab.Screen name="Settings" getComponent={() => laterScreen('SettingsScreen')} />
    </Tab.Navigator>
  );
}

export function Navigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Search" getComponent={() => laterScreen('SearchScreen')} />
      <Stack.Screen name="Tournament" getComponent={() => laterScreen('TournamentScreen')} />
      <Stack.Screen name="Boxer" getComponent={() => laterScreen('BoxerScreen')} />
      <Stack.Screen name="Bout" getComponent={() => laterScreen('BoutScreen')} />
      <Stack.Screen name="Board" getComponent={() => laterScreen('BoardScreen')} />
      <Stack.Screen name="Inbox" getComponent={() => laterScreen('InboxScreen')} />
      <Stack.Screen name="SignIn" getComponent={() => laterScreen('SignInScreen')} />
      <Stack.Screen name="Role" getComponent={() => laterScreen('RoleScreen')} />
      <Stack.Screen name="Coach" getComponent={() => laterScreen('CoachNavigator')} />
    </Stack.Navigator>
  );
}
