import { useEffect } from 'react';
import { Linking } from 'react-native';
import { parseLink } from '../../core/model/link';
import {
  onOpenRequest,
  requestOpen,
  type OpenTarget,
} from '../services/openRequests';

/** Android can report the link that started the app twice: as the launch, and as an event. */
const ECHO_MS = 1500;

function linkFollower() {
  let last = { key: '', at: 0 };
  return (url: string | null | undefined) => {
    const key = parseLink(url ?? '');
    if (key && (key !== last.key || Date.now() - last.at > ECHO_MS)) {
      last = { key, at: Date.now() };
      requestOpen(key);
    }
  };
}

/** Notification taps and links share one route. A request waits there until the app is ready for it. */
export function useOpenRequests(
  ready: boolean,
  open: (target: OpenTarget) => void,
) {
  useEffect(() => {
    const follow = linkFollower();
    void Linking.getInitialURL().then(follow);
    const links = Linking.addEventListener('url', ({ url }) => follow(url));
    return () => links.remove();
  }, []);

  useEffect(() => (ready ? onOpenRequest(open) : undefined), [ready, open]);
}
