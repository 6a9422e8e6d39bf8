import { Platform } from 'react-native';

export const isAndroid = Platform.OS === 'android';
export const GENERAL = 'general';
export const TAP = 'default';

export const look = {
  smallIcon: 'ic_notification',
  color: '#0969da',
  pressAction: { id: TAP },
};

/** Notifee reads Android's texts as HTML. */
export const literal = (text: string) =>
  isAndroid
    ? text
        .replace(/[&<>]/g, sign => `&#${sign.charCodeAt(0)};`)
        .replace(/\n/g, '<br>')
    : text;
