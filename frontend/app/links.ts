import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { backendUrl } from '../services/address';
import type { StackParams } from './routes';

/** The same paths serve as the web app's addresses, and as links into the phone app. */
export function appLinks(): LinkingOptions<StackParams> {
  return {
    prefixes: [createURL('/'), backendUrl('')],
    config: {
      // A link opens over the tabs, so Back leads into the app and not out of it.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: { Tournaments: '', Search: 'search', Following: 'following', Settings: 'settings' },
        },
        Search: 'tournaments/:tournamentId/search',
        Tournament: 'tournaments/:id',
        // A QR code holds /b/:id. In a browser that is the backend's own page, so the app has an address beside it.
        Boxer: { path: 'boxers/:id', alias: ['b/:id'] },
        Bout: 'bouts/:id',
        Board: { path: 'tournaments/:tournamentId/board/:ring', parse: { ring: Number } },
        Inbox: 'inbox',
        SignIn: 'sign-in',
        Role: 'role',
        Coach: {
          path: 'coach',
          initialRouteName: 'Club',
          screens: { Club: '', Athlete: 'athlete/:id?', Entry: 'entry' },
        },
      },
    },
  };
}
