import { App } from '../src/app/App';
import { startServices } from '../src/app/services';
import { setLanguage } from '../src/i18n';
import { systemLanguage } from '../src/platform/locale';
import { mount } from './mount';
import { OpenElsewhere } from './OpenElsewhere';
import { takeTabLock } from './tabLock';

// A browser that blocks site data refuses locks too. The app then says that it cannot read its data.
if (await takeTabLock().catch(() => true)) {
  startServices();
  mount(App);
} else {
  setLanguage(systemLanguage());
  mount(OpenElsewhere);
}
