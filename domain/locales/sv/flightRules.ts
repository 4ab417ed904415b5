export default {
  warnings: {
    nearTreetops: 'Kollisionsrisk: drönaren flyger nära trädtopparna. Flyg högre.',
    belowTreetops: 'Kollisionsrisk: drönaren flyger under trädtopparna. Flyg högre.',
    lowTreetopOverlap:
      'Bilder av sluten skog går kanske inte att passa ihop under {{frontPct}} % längsöverlapp och {{sidePct}} % sidoöverlapp vid trädtopparna. Flyg högre eller öka överlappen.',
    tooFewPhotos_one:
      'Flygningen tar {{count, number}} bild, och ett ortofoto kräver minst {{minCount}}. Utöka området eller öka överlappen.',
    tooFewPhotos_other:
      'Flygningen tar {{count, number}} bilder, och ett ortofoto kräver minst {{minCount}}. Utöka området eller öka överlappen.',
    tooManyPhotos:
      'En flygning kan importera högst {{maxCount, number}} bilder. Flyg högre eller dela området på flera flygningar.',
    cameraTooSlow:
      'Det krävs en bild var {{periodS}} s, och många kameror behöver {{minPeriodS}} s. Flyg högre eller minska längsöverlappet.',
  },
  areaTooLarge: 'En flygning kan täcka högst {{maxAreaHa}} ha. Välj ett mindre område.',
  tooManyWaypoints: 'Flygningen kräver för många svängar. Flyg högre eller välj ett enklare område.',
  filePart: '{{number}} av {{totalCount}}',
  location: {
    missing: 'Bilden har ingen GPS-position.',
    zeroed: 'Bildens GPS-position är tom: drönaren saknade position, eller så dolde telefonen platsen.',
    outOfRange: 'Bildens GPS-position är ingen plats på jorden.',
  },
  photo: {
    damaged: 'Bilden är avkortad eller skadad. Kopiera den från drönarens kort igen.',
    notJpeg: 'Filen är inte en JPEG-bild.',
    tooManyPixels: 'Bilden är större än {{maxMegapixels}} megapixlar.',
  },
  scatteredPositions:
    'Bildernas GPS-positioner är fel eller ligger för långt isär för en flygning. Importera varje flygnings bilder till en egen flygning.',
  quality: {
    tooFewMatches:
      'För få bilder har gemensamma detaljer, vilket är vanligt över slutet krontak, vatten och snö. Flyg igen på 110–120 m i lugnt väder, med kameran rakt ned, 85 % längsöverlapp och 75 % sidoöverlapp.',
    inconsistentGeometry:
      'Bilderna överlappar men passar inte ihop. Orsaken är hög fart, kameraskak eller vajande träd. Flyg igen långsammare, på 110–120 m och i lugnt väder.',
    inconsistentGps:
      'Bildernas GPS-positioner stämmer inte med vad bilderna visar. Vänta på god satellitkontakt före start, rikta kameran rakt ned och importera originalfilerna.',
    unreliableAltitudes:
      'Bilderna passar ihop, men deras höjduppgifter driver eller stämmer inte med kamerans riktning, så hela bilden kan ligga flera meter fel. Låt drönaren värmas upp före start.',
    inaccurateGps:
      'Bilderna passar ihop, men deras GPS-positioner är osäkra, så hela bilden kan ligga 10 m fel eller mer. Vänta på god satellitmottagning före start.',
    obliquePhotos: 'Kameran var riktad framåt, inte nedåt. Flyg igen med kameran rakt nedåt.',
  },
  serverFailure:
    'Servern kunde inte slutföra bearbetningen. Dina bilder finns kvar: försök igen. Om det misslyckas igen, be serverns driftansvarige kontrollera diskutrymme och minne.',
  notFound: 'Flygningen hittades inte.',
  noOrthophoto: 'Flygningen har inget ortofoto ännu.',
  processing: 'Flygningen bearbetas. Dess foton kan ändras när det är klart.',
  tooManyPhotos: 'En flygning kan ha högst {{maxCount, number}} bilder. Importera resten till en annan flygning.',
  tooFewPhotos: 'En flygning kräver minst {{minCount}} bilder med GPS-position. Den här har {{photoCount}}.',
  layerName: {
    approximate: 'Ungefärlig fotomosaik',
    named: 'Ortofoto: {{name}}',
    unnamed: 'Ortofoto',
    uncertainPosition: 'Ortofoto, osäkert läge',
  },
  separateSites:
    'Bilderna kommer från olika platser: {{mainCount, number}} från en och {{otherCount, number}} tagna över 1 km därifrån. Behåll bara den här flygningens bilder.',
  noSurface: 'Den här flygningen har ingen ytmodell.',
  worseResult: {
    quality: 'Flygningens nuvarande foton ger en mindre noggrann bild. Ta bort dem som inte hör till den.',
    coverage:
      'Flygningens nuvarande foton ger en bild som saknar mark som visas nu. Ta bort dem som inte hör till den.',
  },
  terrain: {
    routeUncovered: 'Terränglagret täcker inte hela rutten, så drönaren kan inte följa terrängen.',
    takeOffUncovered: 'Startplatsen ligger utanför terränglagret. Flytta den.',
    distantTakeOff: 'Startplatsen ligger för långt från flygområdet. Flytta den närmare.',
  },
} as const;
