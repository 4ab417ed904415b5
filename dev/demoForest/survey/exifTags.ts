import type { Exif } from 'sharp';

interface PhotoMetadata {
  longitude: number;
  latitude: number;
  /** Above sea level. */
  altitudeM: number;
  takenAt: Date;
}

function formatDegrees(degrees: number): string {
  const arcSeconds = Math.abs(degrees) * 3600;
  const wholeMinutes = Math.floor(arcSeconds / 60);
  return `${Math.floor(wholeMinutes / 60)}/1 ${wholeMinutes % 60}/1 ${Math.round((arcSeconds % 60) * 10_000)}/10000`;
}

/** The tags of a drone camera with a one-inch sensor, for sharp's withExif. */
export function createExifTags({ longitude, latitude, altitudeM, takenAt }: PhotoMetadata): Exif {
  return {
    IFD0: { Make: 'Latvus', Model: 'Synthetic camera', ImageDescription: 'Synthetic demo forest' },
    IFD2: {
      DateTimeOriginal: takenAt.toISOString().slice(0, 19).replaceAll('-', ':').replace('T', ' '),
      FocalLength: '88/10',
      FocalLengthIn35mmFilm: '24',
    },
    IFD3: {
      GPSLatitudeRef: latitude < 0 ? 'S' : 'N',
      GPSLatitude: formatDegrees(latitude),
      GPSLongitudeRef: longitude < 0 ? 'W' : 'E',
      GPSLongitude: formatDegrees(longitude),
      GPSAltitude: `${Math.round(altitudeM * 1000)}/1000`,
    },
  };
}
