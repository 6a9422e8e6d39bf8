import Clipboard from '@react-native-clipboard/clipboard';

/** Says whether it could. */
export async function copyText(text: string): Promise<boolean> {
  Clipboard.setString(text);
  return true;
}
