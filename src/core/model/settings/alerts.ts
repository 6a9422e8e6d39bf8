import { names, oneOf, toggle } from './setting';

export const alertSettings = {
  badgeSource: oneOf(['all', 'involved', 'off'], 'all'),
  ignoredAuthors: names(),
  ignoreBots: toggle(false),
  /** Ids of the servers whose titles and text show only inside the app. */
  privateServers: names(),
};
