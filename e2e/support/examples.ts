import type { Locator, Page } from '@playwright/test';
import { sydney } from './fixtures';
import { button, radio } from './page';

export const leakingTap = {
  kind: 'maintenance',
  location: 'Kitchen',
  description: 'The tap drips all night',
  priority: 'normal',
};

export const wineTasting = {
  title: 'Wine tasting',
  description: 'Six wines from the Hunter Valley.',
  start: sydney('2027-03-12', '18:00'),
  end: sydney('2027-03-12', '20:00'),
  venue: 'Rooftop terrace',
  capacity: 1,
};

export const liftSlot = (page: Page, name: string): Locator =>
  page.getByRole('checkbox', { name, exact: true });

/** Fills in the lift form for a move-in on Wednesday 10 March, and returns its submit button. */
export async function pickLiftSlots(page: Page, ...times: string[]): Promise<Locator> {
  await radio(page, 'Move-in').click();
  await radio(page, 'Wednesday 10 March').click();
  for (const time of times) await liftSlot(page, time).click();
  return button(page, 'Request Lift');
}
