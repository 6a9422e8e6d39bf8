import { Platform, Share } from 'react-native';

/** Opens the system's share sheet, and says whether it could. Android takes a link only as a message. */
export const shareLink = (url: string, title: string) =>
  Share.share(
    Platform.OS === 'android' ? { title, message: url } : { title, url },
  ).then(
    () => true,
    // A browser rejects when the user closes the sheet.
    (error: Error) => error.name === 'AbortError',
  );
