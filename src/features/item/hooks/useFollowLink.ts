import { KINDS } from '../../../core/model/item';
import { useOpenItem } from '../../../shared/navigation';
import { useTracker } from '../../../shared/tracker';
import { useOrigin } from '../markdown/origin';
import { itemAt } from '../markdown/references';
import { useOpenOnWeb } from './useOpenOnWeb';

/** Follows a link in a text: to a synced item in the app, and to all else on the web. */
export function useFollowLink() {
  const tracker = useTracker();
  const { serverId } = useOrigin();
  const openItem = useOpenItem();
  const openOnWeb = useOpenOnWeb();
  return (url: string) => {
    const { items } = tracker.snapshot();
    const target = itemAt(
      url,
      KINDS.flatMap(kind => items[kind]),
      serverId,
    );
    return target ? openItem(target.key) : openOnWeb(url);
  };
}
