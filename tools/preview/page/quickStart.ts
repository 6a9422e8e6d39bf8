import { en } from '../../../src/i18n/en';
import { zh } from '../../../src/i18n/zh';
import { DEMO_ORIGIN, DEMO_TOKEN } from '../addresses';

const CONTROLS = 'input, button, [role=button], [role=radio], [role=tab]';

/** What `table` has wherever the English table has `text`. */
function translations(
  text: string,
  english: unknown,
  table: unknown,
): unknown[] {
  if (english instanceof Object && table instanceof Object) {
    return Object.entries(english).flatMap(([key, value]) =>
      translations(text, value, Reflect.get(table, key)),
    );
  }
  return english === text ? [table] : [];
}

/** The visible control with this English accessible name, in either language. */
function find(name: string): HTMLElement | undefined {
  const names = [name, ...translations(name, en, zh)];
  return Array.from(document.querySelectorAll<HTMLElement>(CONTROLS)).find(
    control =>
      names.includes(
        control.getAttribute('aria-label') ?? control.textContent,
      ) && control.offsetParent !== null,
  );
}

export const isQuickStartShown = () =>
  find('Connect') !== undefined && find('Enterprise') !== undefined;

async function waitFor(name: string): Promise<HTMLElement> {
  let control;
  do {
    // Also lets React draw the result of the step before.
    await new Promise(requestAnimationFrame);
    control = find(name);
  } while (!control);
  return control;
}

function type(field: HTMLElement, text: string): void {
  // React ignores a value set through the element's own, tracked, setter.
  Reflect.set(HTMLInputElement.prototype, 'value', text, field);
  field.dispatchEvent(new Event('input', { bubbles: true }));
}

/** Fills in Quick start as a person would. */
export async function connectToDemo(): Promise<void> {
  (await waitFor('Enterprise')).click();
  type(await waitFor('API host'), new URL(DEMO_ORIGIN).host);
  type(await waitFor('Token'), DEMO_TOKEN);
  (await waitFor('Connect')).click();
}
