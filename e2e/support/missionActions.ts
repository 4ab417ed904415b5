import type { Page } from '@playwright/test';

import { getByTestId, openOverviewEntry, openProperty } from './appActions.ts';

/** Opens the only flight of the property Kuusela. */
export async function openMission(page: Page) {
  await openProperty(page, 'Kuusela');
  await openOverviewEntry(page, 'Flights');
  await getByTestId(page, 'mission-card').getByRole('button').click();
}
