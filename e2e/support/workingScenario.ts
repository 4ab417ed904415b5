import { createChange, createCompartmentPayload, createPropertyPayload } from '../../dev/test/recordPayloads.ts';
import type { Account } from './appActions.ts';
import { readEstateFeatures } from './standFiles.ts';
import { SMALL_PHONE_VIEWPORT, TABLET_VIEWPORT } from './viewports.ts';

const VIEWPORTS = { phone: SMALL_PHONE_VIEWPORT, tablet: TABLET_VIEWPORT };

type DeviceKind = keyof typeof VIEWPORTS;

export const SCENARIO_TIMEOUT_MS = 600_000;

/** E2E_SCENARIO_DEVICE (phone or tablet) overrides `defaultDevice`. */
export function getScenarioDevice(defaultDevice: DeviceKind) {
  const device = process.env.E2E_SCENARIO_DEVICE ?? defaultDevice;
  if (!(device in VIEWPORTS)) throw new Error(`E2E_SCENARIO_DEVICE must be phone or tablet, got ${device}`);
  return { viewport: VIEWPORTS[device as DeviceKind] };
}

/** Saves one property for each of `propertyFields`, and divides the estate's stands evenly among them by number. */
export async function seedEstate(account: Account, propertyFields: object[]) {
  const features = await readEstateFeatures();
  const propertyPayloads = propertyFields.map((fields) => createPropertyPayload(fields));
  await account.push([
    ...propertyPayloads.map((payload) => createChange('property', payload)),
    ...features.map(({ properties, geometry }, index) => {
      const { id } = propertyPayloads[Math.floor((index * propertyPayloads.length) / features.length)];
      return createChange('compartment', createCompartmentPayload(id, { ...properties, geometry }));
    }),
  ]);
}
