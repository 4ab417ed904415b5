import type { Page } from '@playwright/test';
import sharp from 'sharp';

import type { DamageRecord } from '@latvus/domain/records/damageRecord.ts';

import { type Account, pickFiles } from './appActions.ts';

export async function takePhoto(page: Page, widthPx = 320) {
  const buffer = await sharp({ create: { width: widthPx, height: 240, channels: 3, background: '#5a7d42' } })
    .jpeg()
    .toBuffer();
  await pickFiles(page, 'Take photo', { name: 'windthrow.jpg', mimeType: 'image/jpeg', buffer });
}

export async function setGpsPosition(page: Page, [longitude, latitude]: number[], accuracy = 4) {
  await page.context().setGeolocation({ longitude, latitude, accuracy });
}

export async function pullDamageRecords(account: Account) {
  const { records } = await account.pullAll();
  return records.filter(({ entity }) => entity === 'damageRecord').map(({ record }) => record as DamageRecord);
}
