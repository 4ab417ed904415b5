import { readFileSync } from 'node:fs';

import { difference, feature, featureCollection, union } from '@turf/turf';
import fc from 'fast-check';
import Papa from 'papaparse';
import { beforeAll, describe, expect, test } from 'vitest';

import { offsetPosition } from '../../../dev/support/offsetPosition.ts';
import { getReferencePath, hasReferenceData } from '../../../dev/test/referenceData.ts';
import { findOverlappingPairs } from '../compartments/overlap.ts';
import { clampValue } from '../utils/clampValue.ts';
import { calculateAreaM2, roundAreaHa } from './area.ts';
import { locatePosition } from './containment.ts';
import { calculateDistanceM } from './distance.ts';
import { createFeatureSearch } from './features.ts';
import { calculateIntersectionAreaM2 } from './intersectionArea.ts';
import { findLabelPosition } from './labelPosition.ts';
import { mergeGeometries } from './merge.ts';
import { createAreaGeometry, getPolygons } from './polygons.ts';
import { cleanBoundary } from './repairBoundary.ts';
import { findSharedVertex, moveSharedVertex } from './sharedVertex.ts';
import { splitGeometry } from './split.ts';
import { estimateSliverAreaM2, findMergeFault, listAdjoiningPairs } from './test/adjoiningStands.ts';
import { readReferenceStands } from './test/records.ts';
import { PROPERTY_OPTIONS, sumAreasM2 } from './test/shapes.ts';
import { findGeometryProblem } from './validation.ts';

const MAX_RELATIVE_ERROR = 1e-4;

function sampleAzimuthsDeg(count) {
  return fc.sample(fc.noBias(fc.nat(35_999)), { ...PROPERTY_OPTIONS, numRuns: count }).map((value) => value / 100);
}

function applyTurf(operation, geometries) {
  return operation(featureCollection(geometries.map((geometry) => feature(geometry))))?.geometry;
}

function calculateUnionAreaM2(geometries) {
  const overlapsM2 = geometries.flatMap((geometry, index) =>
    geometries.slice(0, index).map((other) => calculateIntersectionAreaM2(geometry, other)),
  );
  return overlapsM2.reduce((areaM2, overlapM2) => areaM2 - overlapM2, sumAreasM2(geometries));
}

describe.skipIf(!hasReferenceData)('1,840 official stands', () => {
  let stands;
  beforeAll(() => {
    stands = readReferenceStands();
  });

  test("every stand validates, has PROJ's area and holds its label", () => {
    const { data: expectedRows } = Papa.parse(readFileSync(getReferencePath('nuuksio/expected.csv'), 'utf8'), {
      header: true,
      dynamicTyping: true,
    });
    expect(stands).toHaveLength(1840);
    stands.forEach(({ geometry, areaM2, areaHa }, index) => {
      expect(findGeometryProblem(geometry)).toBeNull();
      expect(areaM2).toBeCloseTo(expectedRows[index].area_ha * 10_000, 2);
      expect(areaHa).toBe(Number(expectedRows[index].area_ha.toFixed(2)));
      expect(locatePosition(geometry.coordinates, findLabelPosition(geometry))).toBe('inside');
    });
    expect(roundAreaHa(sumAreasM2(stands.map(({ geometry }) => geometry)))).toBe(2166.03);
  });

  test('6 pairs overlap by more than 1%', () => {
    expect(findOverlappingPairs(stands)).toHaveLength(6);
  });

  test('stands 20 and 33, which lie 0.1 m apart, merge into 0.85 ha', () => {
    expect(roundAreaHa(calculateAreaM2(mergeGeometries([stands[19].geometry, stands[32].geometry])))).toBe(0.85);
  });

  // The boundaries benchmark checks the pairs of all 1,840.
  test('every adjoining pair of the first 120 merges', () => {
    const pairs = listAdjoiningPairs(stands.slice(0, 120));
    expect(pairs.map(([first, second]) => `${first.number}+${second.number}`)).toEqual(
      expect.arrayContaining(['20+33', '20+43', '2+7', '91+100']),
    );
    expect(pairs.map(findMergeFault).filter(Boolean)).toEqual([]);
  });

  test('a random split of each conserves area within 0.01%, and merging restores the stand without its slivers', () => {
    sampleAzimuthsDeg(stands.length).forEach((azimuthDeg, index) => {
      const { number } = stands[index];
      const cleaned = cleanBoundary(stands[index].geometry);
      // Six stands fall into parts where their own neck is a sliver.
      const geometry = createAreaGeometry(getPolygons(cleaned).slice(0, 1));
      const areaM2 = calculateAreaM2(geometry);
      expect(Math.abs(calculateAreaM2(cleaned) - stands[index].areaM2), number).toBeLessThan(
        estimateSliverAreaM2([stands[index].geometry]) + 1,
      );
      const center = findLabelPosition(geometry);
      const parts = splitGeometry(geometry, [
        offsetPosition(center, azimuthDeg, 2000),
        center,
        offsetPosition(center, azimuthDeg + 160, 2000),
      ]);
      for (const part of parts) expect([undefined, 'areaTooSmall'], number).toContain(findGeometryProblem(part)?.code);
      expect(Math.abs(sumAreasM2(parts) / areaM2 - 1), number).toBeLessThan(MAX_RELATIVE_ERROR);
      const merged = mergeGeometries(parts);
      expect(merged.type, number).toBe('Polygon');
      expect(Math.abs(calculateAreaM2(merged) / areaM2 - 1), number).toBeLessThan(MAX_RELATIVE_ERROR);
    });
  });

  test('moving a vertex that three stands surround changes their union only by closing a gap', () => {
    const useCounts = new Map();
    for (const { geometry } of stands) {
      for (const key of new Set(geometry.coordinates.flat().map(String)))
        useCounts.set(key, (useCounts.get(key) ?? 0) + 1);
    }
    const junctions = [...useCounts].filter(([, count]) => count === 3).map(([key]) => key.split(',').map(Number));
    const searchCompartments = createFeatureSearch(stands);
    let checkedCount = 0;
    sampleAzimuthsDeg(junctions.length).forEach((azimuthDeg, index) => {
      const vertex = findSharedVertex(junctions[index], searchCompartments);
      // With more edges than stands, the vertex is on the outline of the union.
      if (vertex.anchors.length > vertex.members.length) return;
      const clearanceM = Math.min(...vertex.anchors.map((anchor) => calculateDistanceM(anchor, junctions[index])));
      const before = vertex.members.map((member) => member.feature.geometry);
      const after = moveSharedVertex(vertex, offsetPosition(junctions[index], azimuthDeg, clearanceM / 2)).map(
        ({ geometry }) => geometry,
      );
      expect(after.length).toBeGreaterThanOrEqual(3);
      // A move across a narrow corner makes a stand cross itself, which blocks the save.
      if (after.some(findGeometryProblem)) return;
      const gainM2 = calculateUnionAreaM2(after) - calculateUnionAreaM2(before);
      const closedGapM2 = clampValue(gainM2, 0, gainM2 > 1 ? estimateSliverAreaM2(before) : 0);
      expect(Math.abs(gainM2 - closedGapM2) / calculateUnionAreaM2(before)).toBeLessThan(MAX_RELATIVE_ERROR);
      // Turf is too slow to take the symmetric difference at every junction.
      if (checkedCount++ % 40 !== 0) return;
      const unions = [applyTurf(union, before), applyTurf(union, after)];
      const differences = [applyTurf(difference, unions), applyTurf(difference, unions.toReversed())];
      expect(sumAreasM2(differences.filter(Boolean)) / sumAreasM2(before)).toBeLessThan(MAX_RELATIVE_ERROR);
    });
    expect(checkedCount).toBeGreaterThan(1000);
  });
});
