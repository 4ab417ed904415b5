import type { Position } from 'geojson';

import { describeGeometryProblem } from '@latvus/domain/geometry/validation.ts';
import { CRS_REQUIRED_CODE } from '@latvus/domain/imports/importErrorCodes.ts';
import type { ImportPreview, PreviewOptions, TableFeature } from '@latvus/domain/imports/importPreview.ts';
import { suggestColumnMapping } from '@latvus/domain/imports/suggestColumnMapping.ts';
import { MAX_VERTEX_COUNT } from '@latvus/domain/limits.ts';
import { isWgs84Position } from '@latvus/domain/geometry/geometrySchemas.ts';
import { createMessage, translateMessage } from '@latvus/domain/i18n/messages.ts';
import { listColumns } from '@latvus/domain/imports/cellValues.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';

import { areAxesSwapped } from '../axisOrder.ts';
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
  throw new RuleError('unknownLayer', createMessage('imports:layers.unknown', { name: layerName, names: layerNames }));
}

/** Converts the geometries of `features` to WGS84, removing unusable ones and adding the reason to `rowErrorDetails`. */
async function convertGeometries(
  features: TableFeature[],
  crs: string | null,
  { rowErrorDetails, warningDetails }: Pick<ImportPreview, 'rowErrorDetails' | 'warningDetails'>,
): Promise<void> {
  const positionLists = features.map(({ geometry }) => listPositions(geometry));
  const positions = ([] as Position[]).concat(...positionLists);
  if (positions.length === 0) return;
  checkVertexCount(positions.length);
  if (crs === null) {
    throw new RuleError(CRS_REQUIRED_CODE, createMessage('imports:crs.missing'));
  }
  if (await areAxesSwapped(positions, crs)) {
    for (const position of positions) [position[0], position[1]] = [position[1], position[0]];
    warningDetails.push(createMessage('standFiles:swappedAxes'));
  }
  await reprojectPositions(positions, crs, WGS84);
  if (!positions.some(isWgs84Position)) {
    throw new RuleError(CRS_REQUIRED_CODE, createMessage('imports:crs.mismatch'));
  }
  positionLists.forEach((featurePositions, featureIndex) => {
    const isTooLarge = featurePositions.length > MAX_SENT_VERTEX_COUNT;
    if (!isTooLarge && featurePositions.every(isWgs84Position)) return;
    features[featureIndex].geometry = null;
    rowErrorDetails[featureIndex] = isTooLarge
      ? describeGeometryProblem('tooManyVertices')
      : createMessage('imports:rows.outsideCrs');
  });
}

export async function createPreview(file: SourceFile, options: PreviewOptions): Promise<ImportPreview> {
  const layers = await listSourceLayers(file);
  const layer = selectLayer(layers, options.sourceLayerName);
  const content = await layer.readContent(options.encoding);
  if (content.features.length === 0)
    throw new RuleError('emptyFile', createMessage('imports:layers.empty', { name: layer.name }));

  const features = content.features.map(parseFeature);
  const rowErrorDetails = { ...content.table?.rowErrorDetails };
  content.features.forEach(({ geometry, error }, featureIndex) => {
    if (error || (geometry && !features[featureIndex].geometry))
      rowErrorDetails[featureIndex] = error ?? createMessage('imports:rows.invalidCoordinates');
  });
  const warningDetails = [...(content.warnings ?? [])];
  if (layers.length > 1 && options.sourceLayerName === undefined) {
    warningDetails.unshift(createMessage('imports:layers.defaultShown', { total: layers.length, name: layer.name }));
  }
  await convertGeometries(features, options.crs ?? content.crs, { rowErrorDetails, warningDetails });

  const columns = listColumns(features);
  return {
    features,
    columns,
    suggestedMapping: suggestColumnMapping(columns, features),
    warnings: warningDetails.map(translateMessage),
    warningDetails,
    layerName: layer.name,
    layerNames: layers.map(({ name }) => name),
    isAttributeTable: content.table !== undefined,
    rowNumbers: content.table?.rowNumbers ?? features.map((_, featureIndex) => featureIndex + 1),
    rowErrors: Object.fromEntries(
      Object.entries(rowErrorDetails).map(([index, detail]) => [index, translateMessage(detail)]),
    ),
    rowErrorDetails,
  };
}
