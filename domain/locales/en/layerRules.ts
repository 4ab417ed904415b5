export default {
  file: {
    damaged: 'The file is truncated or damaged. Download or export it again.',
    colorImage:
      'This file is a colour picture, not heights. Tree height needs a single-band GeoTIFF with heights in metres.',
    compression: 'TIFF compression {{compression}} is not supported. Save the file with Deflate.',
    dataType: "The file's data type is not supported. Save it as Byte or Float32.",
    blockTooLarge: 'The file is compressed in pieces of over 256 MB. Save it as a tiled GeoTIFF.',
    tooManyPixels: 'A raster can have at most 4 billion pixels, and a million on a side. Split it into sheets.',
    coordinateMismatch:
      "The file's coordinates do not fit its coordinate system. Assign the correct system in a GIS program.",
    unknownCoordinateSystem:
      "The file's coordinate system is local or unknown. Assign a standard one in a GIS program.",
    antimeridian: 'The raster crosses the 180th meridian. Split it there and add both parts.',
    pixelsTooSmall: "The file's pixels are under 1 cm wide. Check its coordinate system, or resample it.",
    notGeoreferenced:
      'The file has no coordinate system or no position in one. Export it from a GIS program as a GeoTIFF with both.',
    colorSpace: "The file's colour space is not supported. Save it as RGB.",
    tooManyTiles: 'A layer can have at most 2 million tiles. Split the file into sheets and add each one.',
    diskFull: 'The server has too little free disk space for this layer.',
    emptyArchive: 'The archive has no tiles.',
    emptyRaster: 'Every pixel of the file is empty.',
    unknownFormat: 'The file is not a GeoTIFF, MBTiles or PMTiles file.',
    notHeights: 'This file holds pictures or map tiles, not heights. Tree height needs a canopy height GeoTIFF.',
    bareImage: 'A PNG or JPEG picture has no coordinate system. Export the map as a GeoTIFF.',
    unknownDatabase: 'This database is not an MBTiles file. Export a GeoPackage raster as a GeoTIFF first.',
    vectorTiles: 'This archive holds vector tiles. Use one with raster tiles: PNG, JPEG or WebP.',
    implausibleHeights:
      'The file has values up to {{maxValue}}, which are not tree heights in metres. Use a canopy height model in metres above the ground, not elevations, decimetres or centimetres.',
  },
  serverFailure: 'The server could not process the file. Try again later.',
  notFound: 'This map layer has been replaced or removed.',
  sharedLayer: "Only the server's operator can change a shared layer.",
  missionLayer: 'An orthophoto belongs to its flight. Delete the flight to remove it.',
  kindMismatch: 'A layer can only be replaced by one of the same kind.',
  fileTooLarge: 'A layer file can be at most 4 GB. Split it into sheets and add each one.',
  invalidKind: 'The kind must be basemap, satellite or treeHeight.',
  invalidDate: 'Write the date as year-month-day, such as 2024-06-15.',
  futureDate: 'The date cannot be in the future.',
  missingScanDate: 'A tree height layer needs the date of its scan.',
  attribution: 'Attribution',
} as const;
