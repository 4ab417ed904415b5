export default {
  file: {
    damaged: 'The file is truncated or damaged. Download or export it again.',
    colorImage:
      'This file is a colour picture, not heights. Tree height needs a single-band GeoTIFF with heights in metres.',
    compression: 'TIFF compression {{compression}} is not supported. Save the file with Deflate.',
    dataType: "The file's data type is not supported. Save it as Byte or Float32.",
    blockTooLarge: 'The file is compressed in pieces of over 256 MB. Save it as a tiled GeoTIFF.',
    tooManyPixels: 'A raster can have at most 4 billion pixels, and a million on a side. Split it into sheets.',
    coordinateMismatch: "The file's coordinates do not fit its coordinate system. Which system does it use?",
    unknownCoordinateSystem: "The file's coordinate system is local or unknown. Which standard system does it use?",
    antimeridian: 'The raster crosses the 180th meridian. Split it there and add both parts.',
    pixelsTooSmall: "The file's pixels are under 1 cm wide. Check its coordinate system, or resample it.",
    notGeoreferenced:
      'The file has no coordinate system or position. Choose it together with its world file (.tfw or .j2w).',
    colorSpace: "The file's colour space is not supported. Save it as RGB.",
    tooManyTiles: 'A layer can have at most 2 million tiles. Split the file into sheets and add each one.',
    diskFull: 'The server has too little free disk space for this layer.',
    emptyArchive: 'The archive has no tiles.',
    emptyRaster: 'Every pixel of the file is empty.',
    unknownFormat: 'The file is not a GeoTIFF, JPEG 2000, GeoPackage, MBTiles, PMTiles, LAS or LAZ file.',
    notHeights:
      'This file holds pictures or map tiles, not heights. Tree height needs a laser scan or a canopy height GeoTIFF.',
    bareImage:
      'A PNG or JPEG picture has no coordinate system or position. Choose it together with its world file (.pgw or .jgw).',
    unknownDatabase: 'This database is neither an MBTiles file nor a GeoPackage.',
    vectorTiles: 'These vector tiles cannot be drawn. A vector basemap must be a Protomaps PMTiles file of version 4.',
    implausibleHeights:
      'The file has values up to {{maxValue, number}}, too much for tree heights in metres. What is their unit?',
    missingCoordinateSystem: 'The file does not name its coordinate system. Which one does it use?',
    worldFile: 'The world file must have six numbers, one on each line.',
    rasterCount:
      'The file holds {{rasterCount}} georeferenced rasters, and a layer is made from one. Unpack or export them, then choose all the files at once.',
    encrypted: 'The archive is protected by a password. Unpack it first.',
    jpeg2000Variant:
      'A JPEG 2000 file must be grey or RGB, under 2 GB, and tiled if it is over 64 megapixels. Export this one as a GeoTIFF.',
    vectorKind: 'This file is a vector map, not imagery. Add it as a basemap.',
    coordinatesInFeet:
      "The file's coordinates are in feet, and it does not state the unit of its heights. What is their unit?",
    zeroIsNoData:
      'The file marks 0 as missing data. If 0 is open ground, leaving it out makes the mean heights too high. What does 0 mean?',
    terrain:
      'This is a terrain or surface model: its values run from {{minValue, number}} to {{maxValue, number}}, nowhere near 0. Tree height needs a canopy height model, measured from the ground.',
    possibleTerrain:
      'The values run smoothly from {{minValue, number}} to {{maxValue, number}}, like terrain and unlike trees. Are they tree heights above the ground?',
    inFile: '{{fileName}}: {{reason}}',
    noPoints: 'The file has no points.',
    noGroundPoints:
      'No point of the file is classified as ground, so tree heights cannot be measured. Ask the supplier for the classified scan.',
    lazVariant: 'This LAZ file has waveform data or a very old compression. Convert it to LAS first.',
    notLaserScan: 'This is not a LAS or LAZ file. Download it again, or leave it out.',
    scanKind: 'This is a laser scan. Add it as a tree height layer.',
    scanInDegrees: 'The points are in degrees. Ask for the scan in a national grid or in UTM.',
    mixedSystems: "Its coordinate system or height unit differs from the other files'. Add it as a layer of its own.",
    scanTooWide: 'The files lie too far apart for one layer. Add each area, up to about 50 km across, on its own.',
    timeout: 'Reading the file took too long. Try again later, or split it into smaller files.',
    quotaExceeded:
      'Your team’s storage ({{quotaGibibytes}} GB) has no room for this. Delete old flights or map layers, or ask the server’s operator for more.',
  },
  serverFailure: 'The server could not process the file. Try again later.',
  notFound: 'This map layer has been replaced or removed.',
  sharedLayer: "Only the server's operator can change a shared layer.",
  missionLayer: 'An orthophoto belongs to its flight. Delete the flight to remove it.',
  kindMismatch: 'A layer can only be replaced by one of the same kind.',
  fileTooLarge: 'A layer file can be at most 4 GB. Split it into sheets and add each one.',
  invalidKind: 'The kind must be basemap, satellite or treeHeight.',
  invalidDate: 'Write the date as 15.6.2024, or as year-month-day: 2024-06-15.',
  futureDate: 'The date cannot be in the future.',
  missingScanDate: 'A tree height layer needs the date of its scan.',
  attribution: 'Attribution',
  invalidCrs: "Write the system's EPSG code, such as 3067.",
  uploadExpired: 'The server no longer has this file. Tap Replace and upload it again.',
  sourceUnavailable: 'The map service behind this layer does not answer. Try again later.',
  processing: 'This layer is being replaced. Change it when the new version is ready.',
  canopyNotRegistered:
    'The newest scan or flight does not line up with the one before it: too little of the forest is the same in both, as after a severe storm. No damage is suggested there, so check the area yourself.',
  propertyNotFound: 'The property was not found.',
  partExpired: "The server no longer has all of the scan's files. Upload them again.",
} as const;
