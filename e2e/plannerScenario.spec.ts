import { findOverlappingPairs } from '@latvus/domain/compartments/overlap.ts';
import { sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import { calculateBounds, doBoundsIntersect } from '@latvus/domain/geometry/bounds.ts';
import { calculateDistanceM } from '@latvus/domain/geometry/distance.ts';
import { findLabelPosition } from '@latvus/domain/geometry/labelPosition.ts';
import { getRings } from '@latvus/domain/geometry/polygons.ts';
import { interpolatePosition } from '@latvus/domain/geometry/segments.ts';

import { offsetPosition } from '../dev/support/offsetPosition.ts';
import { chooseChip, fillFields, getByTestId, getText, pickFiles, pressButton } from './support/appActions.ts';
import { drawPath, getResultCard } from './support/boundaryActions.ts';
import { expect, test } from './support/fixtures.ts';
import { dragOnMap, getRenderedFeatures, setMapCamera, tapMap } from './support/mapActions.ts';
import { openCard } from './support/planActions.ts';
import { pullRecords } from './support/pullRecords.ts';
import { captureScreen } from './support/screenCheck.ts';
import { getMapSheetFile } from './support/standFiles.ts';
import { getScenarioDevice, SCENARIO_TIMEOUT_MS } from './support/workingScenario.ts';

const EDIT_COUNT = 20;
const DRAG_STEP_COUNT = 2;
/** About two pixels when a stand fills a phone's map. */
const POINTER_TOLERANCE_M = 3;

test.setTimeout(SCENARIO_TIMEOUT_MS);
test.use(getScenarioDevice('tablet'));

const listVertices = ({ geometry }) => getRings(geometry).flat();
const findVersions = (versions, ...stands) => versions.filter(({ id }) => stands.some((stand) => stand.id === id));
const areNearby = (first, second) =>
  doBoundsIntersect(calculateBounds(first.geometry), calculateBounds(second.geometry));
const includesPosition = (positions, position) =>
  positions.some((other) => calculateDistanceM(position, other) < POINTER_TOLERANCE_M);
const listOverlaps = (stands) =>
  findOverlappingPairs(stands).map(({ first, second }) => [first.id, second.id].toSorted().join());

/** Stands of 1 to 3 ha, at even steps of area. The file repeats most numbers, but not theirs. */
function selectCompartments(stands) {
  const numbers = stands.map(({ number }) => number);
  const candidates = stands
    .filter(
      ({ areaHa, number }) => areaHa >= 1 && areaHa <= 3 && numbers.indexOf(number) === numbers.lastIndexOf(number),
    )
    .toSorted((first, second) => first.areaM2 - second.areaM2);
  return Array.from(
    { length: EDIT_COUNT },
    (_, index) => candidates[index * Math.floor(candidates.length / EDIT_COUNT)],
  );
}

function findNeighbour(stands, stand) {
  const vertexKeys = new Set(listVertices(stand).map(String));
  const countSharedVertices = (other) => listVertices(other).filter((vertex) => vertexKeys.has(String(vertex))).length;
  return stands
    .filter((other) => other !== stand && areNearby(other, stand))
    .toSorted(
      (first, second) => countSharedVertices(second) - countSharedVertices(first) || first.areaM2 - second.areaM2,
    )[0];
}

async function panAndTapCompartment(page, { geometry }) {
  const position = findLabelPosition(geometry);
  await setMapCamera(page, position, 15.5 + Math.log2(page.viewportSize().width / 360));
  await tapMap(page, position);
}

async function editCompartment(page, stand) {
  await panAndTapCompartment(page, stand);
  await expect(getResultCard(page)).toContainText(`Compartment ${stand.number} ·`);
}

/** Waits until the touch targets, which follow the camera after a delay, are on the vertices and midpoints of `stand`. */
async function readHandlePositions(page, stand) {
  const vertices = listVertices(stand);
  const midpoints = vertices.slice(1).map((end, index) => interpolatePosition(vertices[index], end, 0.5));
  let positions = [];
  await expect(async () => {
    positions = await getByTestId(page, 'map').evaluate((element) => {
      const origin = element.getBoundingClientRect();
      return [...document.querySelectorAll('[data-testid="vertex-handle"]')].map((handle) => {
        const { x, y, width, height } = handle.getBoundingClientRect();
        return element.map.unproject([x + width / 2 - origin.x, y + height / 2 - origin.y]).toArray();
      });
    });
    // An earlier edit of a neighbour may have moved a few of them.
    const matches = positions.filter((position) => includesPosition([...vertices, ...midpoints], position));
    expect(matches.length).toBeGreaterThan(positions.length / 2);
  }).toPass({ intervals: [200], timeout: 30_000 });
  return positions;
}

/** Drags the handle that is nearest to the stand's label halfway to it, and returns where it was dropped. */
async function dragBoundaryInward(page, stand) {
  const center = findLabelPosition(stand.geometry);
  const [start] = (await readHandlePositions(page, stand)).toSorted(
    (first, second) => calculateDistanceM(center, first) - calculateDistanceM(center, second),
  );
  const end = interpolatePosition(start, center, 0.5);
  await dragOnMap(page, start, end, DRAG_STEP_COUNT);
  return end;
}

test('a planner imports a map sheet of stands and reshapes twenty', async ({ admin, openDevice }) => {
  const { path, areaText, standCount, problemText } = await getMapSheetFile();
  const countText = `${standCount.toLocaleString('en')} compartments`;
  const page = await openDevice({ account: admin });
  const pullSyncedCompartments = async () => {
    await expect(getByTestId(page, 'sync-banner')).toBeHidden({ timeout: 120_000 });
    return pullRecords(admin, 'compartment');
  };

  await test.step('creates the property and imports the stands', async () => {
    await pressButton(page, 'New property');
    await fillFields(page, { Name: 'Nuuksio' });
    await captureScreen(page, 'planner-property');
    await pressButton(page, 'Create property');
    await captureScreen(page, 'planner-empty-map');
    await pressButton(page, 'Import compartments');
    await captureScreen(page, 'planner-import');
    await pickFiles(page, 'Choose file', path);
    await expect(getByTestId(page, 'figure:New')).toContainText(areaText);
    await captureScreen(page, 'planner-preview');
    await chooseChip(page, 'Problems (1)');
    await expect(getByTestId(page, 'import-problem')).toContainText(problemText);
    await captureScreen(page, 'planner-problems');
    await pressButton(page, `Import ${countText}`);
    await expect(getText(page, `${countText} · ${areaText}`)).toBeVisible();
    await captureScreen(page, 'planner-map');
  });

  const importedCompartments = await pullSyncedCompartments();
  expect(importedCompartments).toHaveLength(standCount);
  const [splitCompartment, mergedCompartment, ...draggedCompartments] = selectCompartments(importedCompartments);
  const mergedNeighbour = findNeighbour(importedCompartments, mergedCompartment);
  const dropPositions = [];

  await test.step('drags a boundary point of each stand', async () => {
    await pressButton(page, 'Edit boundary');
    for (const stand of draggedCompartments) {
      await editCompartment(page, stand);
      dropPositions.push(await dragBoundaryInward(page, stand));
      if (dropPositions.length === 1) await captureScreen(page, 'planner-drag');
      await pressButton(page, 'Save');
      await expect(getText(page, `Compartment ${stand.number} saved`)).toBeVisible();
    }
    await captureScreen(page, 'planner-saved');
    const lastFeature = expect.objectContaining({ id: draggedCompartments.at(-1).id });
    await expect.poll(() => getRenderedFeatures(page, 'edited-compartments-fill')).toContainEqual(lastFeature);
    await expect.poll(() => getRenderedFeatures(page, 'compartments-fill')).not.toContainEqual(lastFeature);
  });

  const reshapedCompartments = await pullSyncedCompartments();

  await test.step('merges a stand with its neighbour', async () => {
    await editCompartment(page, mergedCompartment);
    await chooseChip(page, 'Merge');
    await panAndTapCompartment(page, mergedNeighbour);
    await pressButton(page, 'Merge compartments');
    await captureScreen(page, 'planner-merge');
    await pressButton(page, 'Merge');
    await expect(getByTestId(page, 'sheet')).toBeVisible();
  });

  await test.step('finds a stand by its number and splits it', async () => {
    await pressButton(page, 'Overview');
    await captureScreen(page, 'planner-overview');
    await openCard(page, 'overview:Compartments');
    await page.getByRole('searchbox').fill(splitCompartment.number);
    await captureScreen(page, 'planner-search');
    await openCard(page, `compartment:${splitCompartment.number}`);
    await captureScreen(page, 'planner-stand');
    await pressButton(page, 'Reshape or split');
    await chooseChip(page, 'Split');
    const [west, , east] = calculateBounds(splitCompartment.geometry);
    const [, latitude] = findLabelPosition(splitCompartment.geometry);
    await drawPath(page, [offsetPosition([west, latitude], 270, 10), offsetPosition([east, latitude], 90, 10)]);
    await captureScreen(page, 'planner-split');
    await pressButton(page, 'Split');
    await expect(getText(page, 'Split into compartments')).toBeVisible();
  });

  const savedCompartments = await pullSyncedCompartments();
  const importedById = new Map(importedCompartments.map((stand) => [stand.id, stand]));
  for (const [index, stand] of draggedCompartments.entries())
    expect(
      includesPosition(listVertices(findVersions(savedCompartments, stand)[0]), dropPositions[index]),
      `Stand ${stand.number}`,
    ).toBe(true);

  const newParts = savedCompartments.filter(({ id }) => !importedById.has(id));
  expect(newParts).not.toEqual([]);
  expect(sumAreaM2([...findVersions(savedCompartments, splitCompartment), ...newParts])).toBeCloseTo(
    sumAreaM2(findVersions(reshapedCompartments, splitCompartment)),
    0,
  );
  expect(findVersions(savedCompartments, mergedCompartment, mergedNeighbour)).toMatchObject([
    { areaM2: expect.closeTo(sumAreaM2(findVersions(reshapedCompartments, mergedCompartment, mergedNeighbour)), 0) },
  ]);
  expect(savedCompartments).toHaveLength(standCount - 1 + newParts.length);

  const editedCompartments = [splitCompartment, mergedCompartment, ...draggedCompartments];
  const changedCompartments = savedCompartments.filter(
    ({ id, changeId }) => changeId !== importedById.get(id)?.changeId,
  );
  expect(changedCompartments.filter((stand) => !editedCompartments.some((edited) => areNearby(stand, edited)))).toEqual(
    [],
  );
  expect(listOverlaps(importedCompartments)).toEqual(expect.arrayContaining(listOverlaps(savedCompartments)));
});
