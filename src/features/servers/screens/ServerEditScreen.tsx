import { useEffect } from 'react';
import type { ScreenProps } from '../../../shared/navigation';
import { useSnapshot } from '../../../shared/tracker';
import { ServerEditor } from '../components/ServerEditor';

export function ServerEditScreen({
  navigation,
  route,
}: ScreenProps<'ServerEdit'>) {
  const { serverId } = route.params;
  const server = useSnapshot(({ servers }) =>
    servers.find(({ id }) => id === serverId),
  );
  const deleted = serverId !== undefined && !server;

  useEffect(() => {
    if (deleted && navigation.canGoBack()) {
      navigation.goBack();
    }
  }, [deleted, navigation]);

  return deleted ? null : <ServerEditor key={serverId} server={server} />;
}
