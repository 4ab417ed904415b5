import { expect, type Page } from '@playwright/test';

import type { Compartment } from '@latvus/domain/records/compartment.ts';
import type { AreaGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';

import { createCompartmentPayload, createPropertyPayload } from '../../dev/test/recordPayloads.ts';
import { type Account, getByTestId, pressButton } from './appActions.ts';
import { dragOnMap, projectPosition, tapMap } from './mapActions.ts';
import { pullRecords } from './pullRecords.ts';

/** Touch targets follow the camera after a short delay. */
async function waitForHandle(page: Page, position: number[]) {
  const hasHandle = async () =>
    getByTestId(page, 'vertex-handle').evaluateAll(
      (elements, { x, y }) =>
        elements
          .map((element) => element.getBoundingClientRect())
          .some(({ left, top, width, height }) => Math.hypot(left + width / 2 - x, top + height / 2 - y) < 2),
      await projectPosition(page, position),
    );
  await expect.poll(hasHandle, { message: `A handle at ${position}` }).toBe(true);
}

export async function drawPath(page: Page, positions: number[][]) {
  for (const position of positions) await tapMap(page, position);
}

/** Drags the handle of a vertex or of an edge's midpoint. */
export async function dragVertex(page: Page, from: number[], to: number[]) {
  await waitForHandle(page, from);
  await dragOnMap(page, from, to);
}

export function getResultCard(page: Page) {
  return getByTestId(page, 'result-card');
}

/** Saves the property "Kuusela" with one compartment for each geometry, numbered from 1. */
export async function seedBoundaries(admin: Account, geometries: AreaGeometry[]) {
  const property = await admin.save('property', createPropertyPayload());
  const compartments = [];
  for (const [index, geometry] of geometries.entries()) {
    compartments.push(
      await admin.save('compartment', createCompartmentPayload(property.id, { number: `${index + 1}`, geometry })),
    );
  }
  return { property, compartments };
}

/** The server's undeleted compartments, by number. */
export async function pullCompartments(admin: Account): Promise<Record<string, Compartment>> {
  return Object.fromEntries((await pullRecords(admin, 'compartment')).map((record) => [record.number, record]));
}

/** Waits until the server has exactly these compartment numbers, with areas within a finger's precision. */
export async function expectAreasHa(admin: Account, expectedAreasHa: Record<string, number>) {
  const pullAreasHa = async () =>
    Object.values(await pullCompartments(admin)).map(({ number, areaHa }) => [number, areaHa]);
  await expect
    .poll(pullAreasHa)
    .toEqual(Object.entries(expectedAreasHa).map(([number, areaHa]) => [number, expect.closeTo(areaHa, 1.5)]));
}

/** Opens the boundary editor on the compartment at `position`. */
export async function openBoundaryEditor(page: Page, position: number[]) {
  await pressButton(page, 'Edit boundary');
  await tapMap(page, position);
  await expect(getResultCard(page)).toContainText('Compartment');
}
