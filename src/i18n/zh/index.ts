import { alerts } from './alerts';
import { common } from './common';
import { data } from './data';
import { display } from './display';
import { events } from './events';
import { filter } from './filter';
import { summary } from './summary';
import { health } from './health';
import { item } from './item';
import { keys } from './keys';
import { lists } from './lists';
import { markdown } from './markdown';
import { notices } from './notices';
import { onboarding } from './onboarding';
import { problems } from './problems';
import { repositories } from './repositories';
import { servers } from './servers';
import { settings } from './settings';
import { shell } from './shell';

export const zh = {
  common,
  shell,
  keys,
  lists,
  notices,
  filter,
  data,
  display,
  item,
  markdown,
  events,
  alerts,
  health,
  onboarding,
  servers,
  repositories,
  settings,
  summary,
  problems,
};
