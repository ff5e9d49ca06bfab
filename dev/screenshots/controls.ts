import type { Page } from 'playwright-core';

const CONTROL_ROLES = [
  'button',
  'tab',
  'radio',
  'switch',
  'checkbox',
  'combobox',
  'menuitem',
] as const;
/** Longer than the animation of a dialog or a menu, and than the slowest double tap. */
const PRESS_INTERVAL_MS = 550;

/** Presses, in order, the topmost control with each accessible name. */
export async function pressControls(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    const controls = CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true }));
    await controls
      .reduce((first, second) => first.or(second))
      .last()
      .click();
    await page.waitForTimeout(PRESS_INTERVAL_MS);
  }
}

export async function enterText(page: Page, label: string, text: string): Promise<void> {
  const field = page.getByRole('textbox', { name: label, exact: true }).last();
  await field.fill(text);
  await field.blur();
}
