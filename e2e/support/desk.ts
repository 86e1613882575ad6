import { expect, type Locator, type Page } from '@playwright/test';
import { button, card, dialog, radio, tab } from './page';

export async function openSetting(page: Page, name: string): Promise<void> {
  await tab(page, 'Settings').click();
  await button(page, new RegExp(`^${name}`)).click();
}

/** Picks a day and a time in a booking or move form. */
export async function pickTime(page: Page, day: string, time: string): Promise<void> {
  await radio(page, day).click();
  await radio(page, time).click();
}

/** Opens one of a form's wells, and takes an option from the sheet. */
export async function choose(page: Page, label: string, option: string): Promise<void> {
  await card(page, `${label}:`).click();
  await card(dialog(page), option).click();
  await expect(button(page, `${label}: ${option}`)).toBeVisible();
}

/** The cards of a list of requests, top to bottom. Each names its unit. */
export const requestCards = (page: Page): Locator => button(page, /Unit \d+/);
