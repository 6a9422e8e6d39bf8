import { Linking } from 'react-native';
import { URL } from 'whatwg-url-minimum';

/**
 * Opens a web address in the system's browser, and says whether it did. Addresses come from
 * other people's text, so any scheme that could start another app or a script is refused.
 */
export async function openLink(address: string): Promise<boolean> {
  const url = URL.parse(address);
  if (url?.protocol !== 'https:' && url?.protocol !== 'http:') {
    return false;
  }
  return Linking.openURL(url.href).then(
    () => true,
    () => false,
  );
}
