import type { Position } from 'geojson';

import { describeGeometryProblem } from '@latvus/domain/geometry/validation.ts';
import { translateMessage } from '@latvus/domain/i18n/messages.ts';
import {
  CRS_REQUIRED_CODE,
  type ImportPreview,
  type PreviewOptions,
  type TableFeature,
} from '@latvus/domain/imports/importPreview.ts';
import { suggestColumnMapping } from '@latvus/domain/imports/suggestColumnMapping.ts';
import { MAX_VERTEX_COUNT } from '@latvus/domain/limits.ts';
import { isWgs84Position } from '@latvus/domain/geometry/geometrySchemas.ts';
import { listColumns } from '@latvus/domain/imports/cellValues.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';

import { listPositions, parseFeature } from '../featureParsing.ts';
import { checkVertexCount } from '../importLimits.ts';
import { listSourceLayers } from './listSourceLayers.ts';
import type { SourceFile, SourceLayer } from './sourceLayer.ts';
import { reprojectPositions, WGS84 } from '../reprojection.ts';

// Closing and repeated vertices do not count toward MAX_VERTEX_COUNT, so the exact check is left to the import plan.
const MAX_SENT_VERTEX_COUNT = 2 * MAX_VERTEX_COUNT;

function selectLayer(layers: SourceLayer[], layerName: string | undefined): SourceLayer {
  if (layerName === undefined) return layers.find(({ hasAreas }) => hasAreas) ?? layers[0];
  const layer = layers.find(({ name }) => name === layerName);
  if (layer) return layer;
  const layerNames = layers.map(({ name }) => name).join(', ');
  throw new RuleError('unknownLayer', `The file has no layer “${layerName}”. It has: ${layerNames}.`);
}

/** Converts the geometries of `features` to WGS84, removing unusable ones and adding the reason to `rowErrors`. */
async function convertGeometries(
  features: TableFeature[],
  crs: string | null,
  rowErrors: ImportPreview['rowErrors'],
): Promise<void> {
  const positionLists = features.map(({ geometry }) => listPositions(geometry));
  const positions = ([] as Position[]).concat(...positionLists);
  if (positions.length === 0) return;
  checkVertexCount(positions.length);
  if (crs === null) {
    throw new RuleError(
      CRS_REQUIRED_CODE,
      'The file does not name its coordinate system. Choose the one that it uses.',
    );
  }
  await reprojectPositions(positions, crs, WGS84);
  if (!positions.some(isWgs84Position)) {
    const message = 'The coordinates do not fit the coordinate system. Choose the one that the file uses.';
    throw new RuleError(CRS_REQUIRED_CODE, message);
  }
  positionLists.forEach((featurePositions, featureIndex) => {
    const isTooLarge = featurePositions.length > MAX_SENT_VERTEX_COUNT;
    if (!isTooLarge && featurePositions.every(isWgs84Position)) return;
    features[featureIndex].geometry = null;
    rowErrors[featureIndex] = isTooLarge
      ? translateMessage(describeGeometryProblem('tooManyVertices'))
      : 'The coordinates are outside the coordinate system.';
  });
}

export async function createPreview(file: SourceFile, options: PreviewOptions): Promise<ImportPreview> {
  const layers = await listSourceLayers(file);
  const layer = selectLayer(layers, options.sourceLayerName);
  const content = await layer.readContent(options.encoding);
  if (content.features.length === 0) throw new RuleError('emptyFile', `“${layer.name}” contains no rows.`);

  const features = content.features.map(parseFeature);
  const rowErrors = { ...content.table?.rowErrors };
  features.forEach(({ geometry }, featureIndex) => {
    if (!geometry && content.features[featureIndex].geometry)
      rowErrors[featureIndex] = 'The boundary is incomplete, or its coordinates are not numbers.';
  });
  await convertGeometries(features, options.crs ?? content.crs, rowErrors);

  const columns = listColumns(features);
  const isDefaultLayer = layers.length > 1 && options.sourceLayerName === undefined;
  return {
    features,
    columns,
    suggestedMapping: suggestColumnMapping(columns),
    warnings: isDefaultLayer ? [`The file has ${layers.length} layers. This is “${layer.name}”.`] : [],
    layerName: layer.name,
    layerNames: layers.map(({ name }) => name),
    isAttributeTable: content.table !== undefined,
    rowNumbers: content.table?.rowNumbers ?? features.map((_, featureIndex) => featureIndex + 1),
    rowErrors,
  };
}
