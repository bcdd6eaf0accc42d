import type { Locator, Page } from '@playwright/test';
import { newEmail, PASSWORD } from './accounts.ts';
import { button } from './editing.ts';

/** Screens further down the stack stay in the page, hidden. */
export function field(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export async function signIn(page: Page, email: string): Promise<void> {
  await field(page, 'E-mail address').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
}

/** From the sign-in screen. */
export async function signUp(page: Page, displayName: string): Promise<void> {
  await button(page, 'Create account').click();
  await field(page, 'Display name').fill(displayName);
  await field(page, 'E-mail address').fill(newEmail());
  await field(page, 'Password').fill(PASSWORD);
  await field(page, 'Password').press('Enter');
}
