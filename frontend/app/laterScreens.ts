/** Every screen but the first. On the web they are one file, fetched after the first screen is up. */
export { BoutScreen } from './boxer/BoutScreen';
export { BoxerScreen } from './boxer/BoxerScreen';
export { InboxScreen } from './boxer/InboxScreen';
export { CoachNavigator } from './coach/CoachNavigator';
export { RoleScreen } from './sign-in/RoleScreen';
export { SignInScreen } from './sign-in/SignInScreen';
export { FollowingScreen } from './tabs/FollowingScreen';
export { SearchScreen } from './tabs/SearchScreen';
export { SettingsScreen } from './tabs/SettingsScreen';
export { BoardScreen } from './tournament/BoardScreen';
export { TournamentScreen } from './tournament/TournamentScreen';
