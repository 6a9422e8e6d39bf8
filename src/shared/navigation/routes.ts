import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ItemKey } from '../../core/model/item';

export type Routes = {
  QuickStart: undefined;
  Home: undefined;
  /** An item opened from a page other than the lists. */
  Item: { itemKey: ItemKey };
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

export const useRootNavigation = () =>
  useNavigation<NativeStackNavigationProp<Routes>>();
