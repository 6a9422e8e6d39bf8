import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { Files } from './filesTypes';

/** Hermes has it, but React Native's types do not. */
declare function btoa(bytes: string): string;

const TYPE = 'application/json';

export const files: Files = {
  async share(name, json) {
    // `btoa` takes one character a byte, so the text becomes UTF-8 first.
    const base64 = btoa(unescape(encodeURIComponent(json)));
    // Only the plural options give the file the same name on both systems.
    await Share.open({
      urls: [`data:${TYPE};base64,${base64}`],
      filenames: [name],
      type: TYPE,
      useInternalStorage: true,
      failOnCancel: false,
    });
  },

  async pick() {
    try {
      // Of any type, because a file that came by mail or a cloud drive often loses its own.
      const [{ uri, size }] = await pick();
      return { size: size ?? 0, text: async () => (await fetch(uri)).text() };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      )
        return null;
      throw error;
    }
  },
};
