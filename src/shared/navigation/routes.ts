import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  QuickStart: undefined;
  Home: undefined;
  Settings: undefined;
  Servers: undefined;
  /** Without an id it adds a server. */
  ServerEdit: { serverId?: string };
  Repositories: undefined;
  SyncSettings: undefined;
  SyncHealth: undefined;
  Snoozed: undefined;
  Muted: undefined;
  Display: undefined;
  Labels: undefined;
  SavedViews: undefined;
  Notifications: undefined;
  AlertHistory: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;
