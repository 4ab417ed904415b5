import type { DamageGeometry } from '../geometry/geometrySchemas.ts';
import { findMarkerPosition } from '../geometry/labelPosition.ts';
import type { CellValue, TableFeature } from '../imports/importPreview.ts';
import { summarizePlots } from '../plots/plotSurvey.ts';
import type { Compartment } from '../records/compartment.ts';
import type { SamplePlot } from '../records/samplePlot.ts';
import type { SiteMarker } from '../records/siteMarker.ts';

type Observation = Pick<SiteMarker, 'id' | 'observedAt' | 'accuracyM' | 'photoKeys' | 'note'> & {
  geometry: DamageGeometry | null;
};

export function sortByObservationTime<Item extends Observation>(observations: readonly Item[]): Item[] {
  return [...observations].sort((first, second) => Date.parse(first.observedAt) - Date.parse(second.observedAt));
}

/** `cells`, followed by the columns that every observation has. */
export function createObservationFeature(
  { id, geometry, observedAt, accuracyM, photoKeys, note }: Observation,
  cells: Record<string, CellValue>,
): TableFeature {
  const [longitude = null, latitude = null] = geometry
    ? findMarkerPosition(geometry).map((degrees) => Number(degrees.toFixed(6)))
    : [];
  return {
    type: 'Feature',
    properties: { ...cells, observedAt, latitude, longitude, accuracyM, photoCount: photoKeys.length, note, id },
    geometry,
  };
}

export function createPlotFeature(plot: SamplePlot, compartment: Compartment | undefined): TableFeature {
  return createObservationFeature(plot, {
    compartment: compartment?.number ?? null,
    method: plot.method,
    ...summarizePlots([plot]).mean,
    strata: JSON.stringify(plot.strata),
  });
}
