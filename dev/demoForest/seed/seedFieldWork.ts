import type { Position } from 'geojson';

import { addExclusion, createExclusion } from '@latvus/domain/actions/exclusions.ts';
import { findLabelPosition } from '@latvus/domain/geometry/labelPosition.ts';
import { calculateStratumVolumes } from '@latvus/domain/plots/stratumVolume.ts';
import type { Action } from '@latvus/domain/records/action.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import { createRecord } from '@latvus/domain/records/createRecord.ts';
import type { RecordEdit } from '@latvus/domain/records/entities.ts';
import type { MarkerType } from '@latvus/domain/records/siteMarker.ts';

import { offsetPosition } from '../../support/offsetPosition.ts';
import type { SeedContext } from './seedContext.ts';

/** Azimuth in degrees and distance in metres from the middle of the compartment. */
type Offset = [number, number];

const PLOT_OFFSETS: Offset[] = [
  [20, 32],
  [140, 30],
  [260, 30],
];
const MARKERS: { type: MarkerType; offsets: Offset[]; note: string }[] = [
  {
    type: 'stream',
    offsets: [
      [245, 130],
      [215, 70],
      [175, 55],
      [135, 80],
      [115, 140],
    ],
    note: 'No driving in the buffer.',
  },
  {
    type: 'haulRoad',
    offsets: [
      [330, 35],
      [345, 80],
      [355, 125],
    ],
    note: '',
  },
  { type: 'landing', offsets: [[355, 130]], note: 'Room for a truck to turn.' },
  { type: 'softGround', offsets: [[70, 50]], note: 'Cover the track with slash.' },
];

/** Three plots and the site markers of `felling`, which is returned with the stream's buffer left out. */
export async function seedFieldWork(
  { colleague, createId, saveMissing }: SeedContext,
  felling: Action,
  compartments: Compartment[],
): Promise<Action> {
  const [{ id: compartmentId, propertyId, geometry, ...stand }] = compartments.filter(
    ({ id }) => id === felling.compartmentIds[0],
  );
  const locateOffset = (offset: Offset): Position => offsetPosition(findLabelPosition(geometry), ...offset);
  const commonFields = { propertyId, observedAt: felling.updatedAt, updatedAt: felling.updatedAt };
  const medianTree = {
    species: stand.species === 'pine' ? 'pine' : 'spruce',
    meanDiameterCm: 27,
    meanHeightM: stand.meanHeightM ?? 22,
  } as const;
  const meanStemCount = Math.round(
    (stand.volumeM3Ha ?? 250) / calculateStratumVolumes({ ...medianTree, basalAreaM2Ha: 1 }, null).volumeM3Ha,
  );

  const plotEdits = PLOT_OFFSETS.map((offset, index): RecordEdit => {
    const stemCount = meanStemCount + 2 * index - 1;
    const record = createRecord('samplePlot', {
      ...commonFields,
      id: createId(`${propertyId}/plot${index}`),
      compartmentId,
      geometry: { type: 'Point', coordinates: locateOffset(offset) },
      strata: [{ ...medianTree, stemCount, basalAreaM2Ha: stemCount }],
    });
    return { entity: 'samplePlot', record };
  });
  const markers = MARKERS.map(({ offsets, ...fields }) => {
    const path = offsets.map(locateOffset);
    return createRecord('siteMarker', {
      ...commonFields,
      ...fields,
      id: createId(`${propertyId}/${fields.type}`),
      geometry: path.length > 1 ? { type: 'LineString', coordinates: path } : { type: 'Point', coordinates: path[0] },
    });
  });
  await saveMissing(colleague, [
    ...plotEdits,
    ...markers.map((record): RecordEdit => ({ entity: 'siteMarker', record })),
  ]);
  return addExclusion(
    felling,
    createExclusion(markers[0], 15),
    { actions: [], compartments },
    new Date(felling.updatedAt),
  );
}
