import { useSync } from '../../../shared/sync';
import { problemText } from '../../../shared/tracker';
import { useToast } from '../../../shared/ui';

/** A sync that the user asks for. Offline it says so; any other failure becomes a notice under the list. */
export function useRefresh() {
  const { syncNow, online } = useSync();
  const toast = useToast();
  return async () => {
    if (online) {
      await syncNow('pull');
    } else {
      toast({ message: problemText('unreachable'), tone: 'danger' });
    }
  };
}
