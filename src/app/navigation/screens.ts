import type { ComponentType } from 'react';
import { AlertHistoryScreen } from '../../features/alerts/screens/AlertHistoryScreen';
import { NotificationsScreen } from '../../features/alerts/screens/NotificationsScreen';
import { RollupScreen } from '../../features/alerts/screens/RollupScreen';
import { DisplayScreen } from '../../features/display/screens/DisplayScreen';
import { LabelsScreen } from '../../features/display/screens/LabelsScreen';
import { SyncHealthScreen } from '../../features/health/screens/SyncHealthScreen';
import { SavedViewsScreen } from '../../features/lists/filter/SavedViewsScreen';
import { RepositoriesScreen } from '../../features/repositories/screens/RepositoriesScreen';
import { ServerEditScreen } from '../../features/servers/screens/ServerEditScreen';
import { ServersScreen } from '../../features/servers/screens/ServersScreen';
import { MutedScreen } from '../../features/settings/screens/MutedScreen';
import { SettingsMenuScreen } from '../../features/settings/screens/SettingsMenuScreen';
import { SnoozedScreen } from '../../features/settings/screens/SnoozedScreen';
import { SyncSettingsScreen } from '../../features/settings/screens/SyncSettingsScreen';
import type { Routes, ScreenProps } from '../../shared/navigation';
import { Workspace } from '../split/Workspace';
import { ItemScreen } from './ItemScreen';

/**
 * Every screen that needs a server. The first is where the app opens. Metro loads an import
 * where it is first used, so these functions keep a screen's code unloaded until it is shown.
 */
export const screens = {
  Home: () => Workspace,
  Item: () => ItemScreen,
  Settings: () => SettingsMenuScreen,
  Servers: () => ServersScreen,
  ServerEdit: () => ServerEditScreen,
  Repositories: () => RepositoriesScreen,
  SyncSettings: () => SyncSettingsScreen,
  SyncHealth: () => SyncHealthScreen,
  Snoozed: () => SnoozedScreen,
  Muted: () => MutedScreen,
  Display: () => DisplayScreen,
  Labels: () => LabelsScreen,
  SavedViews: () => SavedViewsScreen,
  Notifications: () => NotificationsScreen,
  AlertHistory: () => AlertHistoryScreen,
  Rollup: () => RollupScreen,
} satisfies { [Name in keyof Routes]?: () => ComponentType<ScreenProps<Name>> };
