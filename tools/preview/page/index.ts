import { systemLanguage } from '../../../src/platform/locale';
import { CONNECT_HASH, NEW_DEMO_PATH } from '../addresses';
import { connectToDemo, isQuickStartShown } from './quickStart';
import { rerouteDemoHost } from './reroute';

const WORDS = {
  en: {
    offer: 'Try the demo',
    stopped: 'Start the preview again, then try the demo',
  },
  zh: { offer: '试用演示', stopped: '请重新启动预览，再试用演示' },
}[systemLanguage()];

const BAR_STYLE =
  'padding: 8px; text-align: center; border-top: 1px solid #8884';
const BUTTON_STYLE = `min-height: 44px; padding: 0 24px; border: 1px solid #8888; border-radius: 22px;
  background: Canvas; color: CanvasText; font: 600 14px Inter, system-ui; cursor: pointer`;

/** Adds a bar under the app, for as long as Quick start shows. */
function offerDemo(): void {
  const bar = document.createElement('footer');
  bar.style.cssText = BAR_STYLE;
  const button = bar.appendChild(document.createElement('button'));
  button.textContent = WORDS.offer;
  button.style.cssText = BUTTON_STYLE;
  button.onclick = async () => {
    try {
      const reply = await fetch(NEW_DEMO_PATH, { method: 'POST' });
      location.assign(await reply.text());
    } catch {
      button.textContent = WORDS.stopped;
    }
  };
  const update = () => (bar.hidden = !isQuickStartShown());
  update();
  // Polled, because watching the DOM would slow every scroll of the lists.
  setInterval(update, 300);
  document.body.append(bar);
}

rerouteDemoHost();
if (location.hash === CONNECT_HASH) {
  history.replaceState(null, '', '/');
  connectToDemo();
} else {
  document.addEventListener('DOMContentLoaded', offerDemo);
}
