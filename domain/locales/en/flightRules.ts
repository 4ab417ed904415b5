export default {
  warnings: {
    nearTreetops: 'Risk of collision: the drone flies close to the treetops. Fly higher.',
    belowTreetops: 'Risk of collision: the drone flies below the treetops. Fly higher.',
    lowTreetopOverlap:
      'Photos of closed forest may not align under {{frontPct}}% front and {{sidePct}}% side overlap at the treetops. Fly higher or raise the overlaps.',
    tooFewPhotos_one:
      'This flight takes {{count, number}} photo, and an orthophoto needs at least {{minCount}}. Enlarge the area or raise the overlaps.',
    tooFewPhotos_other:
      'This flight takes {{count, number}} photos, and an orthophoto needs at least {{minCount}}. Enlarge the area or raise the overlaps.',
    tooManyPhotos:
      'One flight can import at most {{maxCount, number}} photos. Fly higher, or divide the area into several flights.',
    cameraTooSlow:
      'This needs a photo every {{periodS}} s, and many cameras take {{minPeriodS}} s. Fly higher or lower the front overlap.',
  },
  areaTooLarge: 'One flight can cover at most {{maxAreaHa}} ha. Choose a smaller area.',
  tooManyWaypoints: 'This flight needs too many turns. Fly higher or choose a simpler area.',
  filePart: '{{number}} of {{totalCount}}',
  location: {
    missing: 'The photo has no GPS position.',
    zeroed: 'The photo’s GPS position is blank: the drone had no fix, or the phone hid the location.',
    outOfRange: 'The photo’s GPS position is not a place on Earth.',
  },
  photo: {
    damaged: 'The photo is truncated or damaged. Copy it from the drone’s card again.',
    notJpeg: 'The file is not a JPEG photo.',
    tooManyPixels: 'The photo is larger than {{maxMegapixels}} megapixels.',
  },
  scatteredPositions:
    'The photos’ GPS positions are wrong, or too far apart to be from one flight. Import each flight’s photos into a flight of its own.',
  quality: {
    tooFewMatches:
      'Too few photos share recognisable detail, which is common over closed canopy, water and snow. Fly again at 110–120 m in calm weather, with the camera straight down and 85% front and 75% side overlap.',
    inconsistentGeometry:
      'The photos overlap but do not fit together. Fast flight, camera shake and swaying trees cause this. Fly again more slowly, at 110–120 m and in calm weather.',
    inconsistentGps:
      'The photos’ GPS positions do not agree with what the photos show. Wait for a good satellite fix before take-off, point the camera straight down, and import the original files.',
    unreliableAltitudes:
      'The photos fit together, but their altitude tags drift or disagree with the camera’s direction, so the whole image may lie several metres from its true position. Let the drone warm up before take-off.',
    inaccurateGps:
      'The photos fit together, but their GPS positions are poor, so the whole image may lie 10 m or more from its true position. Wait for a good satellite fix before take-off.',
    obliquePhotos: 'The camera pointed forward, not down. Fly again with the camera straight down.',
  },
  serverFailure:
    'The server could not finish processing. Your photos are safe: tap Retry. If it fails again, ask the server’s operator to check its disk space and memory.',
  notFound: 'The flight was not found.',
  noOrthophoto: 'This flight has no orthophoto yet.',
  processing: 'This flight is being processed. Its photos can be changed when it has finished.',
  tooManyPhotos: 'A flight can have at most {{maxCount, number}} photos. Import the rest into another flight.',
  tooFewPhotos: 'A flight needs at least {{minCount}} photos with a GPS position. This one has {{photoCount}}.',
  layerName: {
    approximate: 'Approximate photo mosaic',
    named: 'Orthophoto: {{name}}',
    unnamed: 'Orthophoto',
    uncertainPosition: 'Orthophoto, position uncertain',
  },
  separateSites:
    'The photos are from separate sites: {{mainCount, number}} of one, and {{otherCount, number}} taken over 1 km away from it. Keep only this flight’s photos.',
  noSurface: 'This flight has no surface model.',
  worseResult: {
    quality: 'The flight’s current photos give a less accurate image. Remove any that do not belong to it.',
    coverage:
      'The flight’s current photos give an image that leaves out ground shown now. Remove any that do not belong to it.',
  },
  terrain: {
    routeUncovered: 'The terrain layer does not cover the whole route, so the drone cannot follow it.',
    takeOffUncovered: 'The take-off point is outside the terrain layer. Move it.',
    distantTakeOff: 'The take-off point is too far from the flight area. Move it closer.',
  },
} as const;
