import { writeHeightGeoTiff } from '../../raster/geoTiff/writeHeightGeoTiff.ts';
import type { Grid } from '../math/grid.ts';
import { convertLocalToWorld, type LocalFrame } from '../photos/localFrame.ts';

/** Writes `surface` as elevations, whose datum is that of the photos' altitude tags. */
export function writeSurfaceFile({
  filePath,
  surface,
  frame,
}: {
  filePath: string;
  surface: Grid;
  frame: LocalFrame;
}): Promise<void> {
  const { minX, minY, spacing, columnCount, rowCount, values } = surface;
  const [left, top] = convertLocalToWorld(frame, [minX - spacing / 2, minY - spacing / 2]);
  const [scaleX, scaleY] = frame.metresPerWorldUnit;
  const placement = {
    left,
    top,
    pixelSize: spacing / scaleX,
    widthPx: columnCount,
    heightPx: Math.floor((rowCount * scaleX) / scaleY),
  };
  return writeHeightGeoTiff(
    filePath,
    placement,
    (column, row) => -values[Math.floor(((row + 0.5) * scaleY) / scaleX) * columnCount + column],
  );
}
