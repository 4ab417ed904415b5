import type { ImageSize } from './decodePhoto.ts';

/** A camera that is tilted further from straight down is oblique. */
export const MAX_TILT_DEG = 40;

/** The size is that of the upright photo. Optional tags are null when absent or implausible. */
export interface PhotoMetadata extends ImageSize {
  longitude: number;
  latitude: number;
  altitudeM: number | null;
  /** Height above the take-off point. */
  relativeAltitudeM: number | null;
  /** Focal length divided by the longer side of the image. */
  focalRatio: number | null;
  /** Compass direction of the top edge. */
  headingDeg: number | null;
  /** Angle from straight down towards the top edge. Photos stored by release 1.0.0 lack it. */
  pitchDeg?: number | null;
  /** Camera clock as YYYY-MM-DDTHH:mm:ss. */
  takenAt: string | null;
  cameraModel: string;
}

export interface Photo extends PhotoMetadata {
  /** Unique within a mission, and valid as a file name. */
  id: string;
  fileName: string;
  filePath: string;
}
