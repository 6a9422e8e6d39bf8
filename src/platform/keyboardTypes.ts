export interface KeyPress {
  /** In lower case: `j`, `shift+j`, `?`, `space`, `pagedown`. A symbol never has `shift+`. */
  key: string;
  /** The key is being held. iOS does not tell. */
  repeated: boolean;
}

/** A hardware keyboard. A key pressed with Control, Alt or Command stays the system's. */
export interface HardwareKeyboard {
  /**
   * An iPad lists the keys that have a title while Command is held. `onPress` says whether it
   * used the key. Returns the function that stops listening.
   */
  listen(
    keys: { key: string; title: string }[],
    onPress: (press: KeyPress) => boolean,
  ): () => void;
  isTyping(): boolean;
  /** Whether a modal closes on Escape by itself. */
  escapeClosesModals: boolean;
}
