import { oneOf, toggle } from './setting';

export const displaySettings = {
  theme: oneOf(['system', 'light', 'dark'], 'system'),
  accent: oneOf(['blue', 'teal', 'green', 'orange'], 'blue'),
  showLabels: toggle(true),
  showStatus: toggle(true),
  showAvatars: toggle(true),
  compactRows: toggle(false),
};
