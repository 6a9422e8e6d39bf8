interface Shortcut {
  group: 'move' | 'act' | 'scroll' | 'lists';
  /** Any of them runs it. `g p` is one key and then the other. */
  keys: readonly string[];
  /** It runs again and again while its key is held. */
  repeats?: true;
  /** A list that is covered or folded away is shown first. */
  needsList?: true;
}

/** The letters are GitHub's where it has one for the same job. */
const table = {
  next: { group: 'move', keys: ['j'], repeats: true },
  previous: { group: 'move', keys: ['k'], repeats: true },
  nextUnread: { group: 'move', keys: ['n'], repeats: true },
  open: { group: 'move', keys: ['o', 'enter'] },
  web: { group: 'move', keys: ['shift+o'] },
  close: { group: 'move', keys: ['escape'] },

  done: { group: 'act', keys: ['e'], repeats: true },
  read: { group: 'act', keys: ['shift+i'] },
  unread: { group: 'act', keys: ['shift+u'] },
  mute: { group: 'act', keys: ['m', 'shift+m'] },
  snooze: { group: 'act', keys: ['b'] },
  snoozeUntil: { group: 'act', keys: ['shift+b'] },
  star: { group: 'act', keys: ['shift+s'] },
  undo: { group: 'act', keys: ['z'] },

  pageDown: { group: 'scroll', keys: ['space', 'pagedown'], repeats: true },
  pageUp: { group: 'scroll', keys: ['shift+space', 'pageup'], repeats: true },
  top: { group: 'scroll', keys: ['home', 'g g'] },
  end: { group: 'scroll', keys: ['end', 'shift+g'] },

  filter: { group: 'lists', keys: ['/', 's'], needsList: true },
  nextView: { group: 'lists', keys: ['v'], needsList: true },
  previousView: { group: 'lists', keys: ['shift+v'], needsList: true },
  otherTab: { group: 'lists', keys: ['t'], needsList: true },
  pulls: { group: 'lists', keys: ['g p'], needsList: true },
  issues: { group: 'lists', keys: ['g i'], needsList: true },
  refresh: { group: 'lists', keys: ['r'] },
  fold: { group: 'lists', keys: ['f'] },
  help: { group: 'lists', keys: ['?'] },
} satisfies Record<string, Shortcut>;

export type ShortcutName = keyof typeof table;

export const SHORTCUTS: Record<ShortcutName, Shortcut> = table;
export const SHORTCUT_NAMES = Object.keys(table) as ShortcutName[];
