import { CONNECT_HASH, NEW_DEMO_PATH } from '../addresses';
import { connectToDemo, isQuickStartShown } from './quickStart';
import { rerouteDemoHost } from './reroute';

const BUTTON_STYLE = `position: fixed; top: 12px; right: 12px; z-index: 1; min-height: 44px; padding: 0 18px;
  border: 1px solid #8888; border-radius: 22px; background: Canvas; color: CanvasText;
  color-scheme: light dark; font: 600 14px Inter, system-ui; cursor: pointer`;

function offerDemo(): void {
  const button = document.createElement('button');
  button.textContent = 'Try the demo';
  button.style.cssText = BUTTON_STYLE;
  button.onclick = async () => {
    try {
      const reply = await fetch(NEW_DEMO_PATH, { method: 'POST' });
      location.assign(await reply.text());
    } catch {
      button.textContent = 'Start the preview again, then try the demo';
    }
  };
  const update = () => (button.hidden = !isQuickStartShown());
  update();
  // Polled, because watching the DOM would slow every scroll of the lists.
  setInterval(update, 300);
  document.body.append(button);
}

rerouteDemoHost();
if (location.hash === CONNECT_HASH) {
  history.replaceState(null, '', '/');
  connectToDemo();
} else {
  document.addEventListener('DOMContentLoaded', offerDemo);
}
