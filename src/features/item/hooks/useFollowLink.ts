import { KINDS } from '../../../core/model/item';
import { useOpenItem, useOpenOnWeb } from '../../../shared/navigation';
import { useTracker } from '../../../shared/tracker';
import { useOrigin } from '../markdown/origin';
import { itemAt } from '../markdown/references';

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
