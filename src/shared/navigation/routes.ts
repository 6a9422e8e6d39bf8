import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Rollup } from '../../core/alerts';
import type { Kind } from '../../core/model/item';
import type { Visit } from './visit';

export type Routes = {
  QuickStart: undefined;
  Privacy: undefined;
  /** `screen` picks the tab. */
  Home: { screen: Kind } | undefined;
  /** An item opened from a page other than the lists. */
  Item: { visit: Visit };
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
  Rollup: { kind: Rollup };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export const useRootNavigation = () =>
  useNavigation<NativeStackNavigationProp<Routes>>();
