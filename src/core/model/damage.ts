export const DAMAGED_CHOICES = [
  'settings',
  'setting',
  'savedView',
  'server',
  'repository',
  'marks',
  'alerts',
  /** A change to many items that was being saved. */
  'lastChange',
] as const;

/** A choice of the user's that was stored and could not be read. */
export interface Damage {
  choice: (typeof DAMAGED_CHOICES)[number];
  /** The key of the setting or the repository, or the name of the view or the server, where it is known. */
  subject?: string;
}
